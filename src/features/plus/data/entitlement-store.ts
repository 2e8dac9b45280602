import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

import {
  type BillingService,
  type Entitlement,
  entitlementSchema,
  NO_ENTITLEMENT,
} from '../domain/billing';

interface EntitlementState {
  /** The store's last answer. It holds for as long as the store is unreachable. */
  readonly entitlement: Entitlement;
  readonly setEntitlement: (entitlement: Entitlement) => void;
  readonly refreshEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  storage: KeyValueStorage,
  billing: BillingService
): Promise<EntitlementStore> {
  let purchaseCount = 0;
  return createPersistedStore({
    storage,
    key: 'entitlement',
    version: 1,
    schema: z.object({ entitlement: entitlementSchema }),
    initialState: { entitlement: NO_ENTITLEMENT },
    createActions: (set) => ({
      setEntitlement(entitlement: Entitlement) {
        purchaseCount += 1;
        set({ entitlement });
      },
      async refreshEntitlement() {
        const purchaseCountAtRequest = purchaseCount;
        const result = await billing.getEntitlement();
        // An answer that was requested before a purchase must not revoke it.
        if (result.isOk() && purchaseCount === purchaseCountAtRequest)
          set({ entitlement: result.value });
      },
    }),
  });
}
