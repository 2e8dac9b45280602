import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  BillingFailure,
  BillingResult,
  BillingService,
  Entitlement,
  Plan,
  PlanId,
} from '../domain/billing';

type PlansState =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly plans: readonly Plan[] }
  | { readonly status: 'unavailable' };

type PurchaseAction = 'purchase' | 'restore';

export type PurchaseOutcome =
  | BillingFailure
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

type OperationState =
  | { readonly status: 'idle' }
  | { readonly status: 'running'; readonly action: PurchaseAction }
  | { readonly status: 'finished'; readonly outcome: PurchaseOutcome };

interface PurchaseState {
  readonly plans: PlansState;
  readonly operation: OperationState;
  readonly loadPlans: () => Promise<void>;
  /** Ignored while an operation runs, as is `restorePurchase`. */
  readonly purchasePlan: (plan: PlanId) => Promise<void>;
  readonly restorePurchase: () => Promise<void>;
  readonly clearOutcome: () => void;
}

export type PurchaseStore = StoreApi<PurchaseState>;

function getOutcome(
  action: PurchaseAction,
  result: Awaited<BillingResult<Entitlement>>
): PurchaseOutcome {
  if (result.isErr()) {
    return action === 'restore' && result.error === 'failed'
      ? 'restoreFailed'
      : result.error;
  }
  if (action === 'restore')
    return result.value.active ? 'restored' : 'nothingToRestore';
  return result.value.active ? 'purchased' : 'pending';
}

/** @param onEntitlement - receives the store's answer to each purchase and restore */
export function createPurchaseStore(
  billing: BillingService,
  onEntitlement: (entitlement: Entitlement) => void
): PurchaseStore {
  return createStore<PurchaseState>((set, get) => {
    async function runOperation(
      action: PurchaseAction,
      request: () => BillingResult<Entitlement>
    ): Promise<void> {
      if (get().operation.status === 'running') return;
      set({ operation: { status: 'running', action } });
      const result = await request();
      if (result.isOk()) onEntitlement(result.value);
      set({
        operation: { status: 'finished', outcome: getOutcome(action, result) },
      });
    }

    return {
      plans: { status: 'loading' },
      operation: { status: 'idle' },
      async loadPlans() {
        if (get().plans.status !== 'loaded')
          set({ plans: { status: 'loading' } });
        const plans = (await billing.getPlans()).unwrapOr([]);
        set({
          plans:
            plans.length > 0
              ? { status: 'loaded', plans }
              : { status: 'unavailable' },
        });
      },
      purchasePlan: (plan) =>
        runOperation('purchase', () => billing.purchase(plan)),
      restorePurchase: () => runOperation('restore', () => billing.restore()),
      clearOutcome() {
        if (get().operation.status === 'finished')
          set({ operation: { status: 'idle' } });
      },
    };
  });
}
