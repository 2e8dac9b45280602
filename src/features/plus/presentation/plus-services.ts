import { createServiceContext } from '@/core/services/create-service-context';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import {
  createEntitlementStore,
  type EntitlementStore,
} from '../data/entitlement-store';
import {
  createPurchaseStore,
  type PurchaseStore,
} from '../data/purchase-store';
import type { BillingService } from '../domain/billing';
import type { AdSlot } from './ad-slot';

export interface PlusAdapters {
  readonly billing: BillingService;
  readonly adSlot: AdSlot;
}

export interface PlusServices extends PlusAdapters {
  readonly entitlementStore: EntitlementStore;
  readonly purchaseStore: PurchaseStore;
}

export async function createPlusServices(
  storage: KeyValueStorage,
  { billing, adSlot }: PlusAdapters
): Promise<PlusServices> {
  const entitlementStore = await createEntitlementStore(storage, billing);
  const purchaseStore = createPurchaseStore(
    billing,
    entitlementStore.getState().setEntitlement
  );
  return { entitlementStore, purchaseStore, billing, adSlot };
}

export const [PlusContext, usePlusServices] =
  createServiceContext<PlusServices>('Plus');
