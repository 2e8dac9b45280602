import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Clock } from '@/core/time/clock';
import {
  type BillingFailure,
  type BillingResult,
  type BillingService,
  type Entitlement,
  entitlementSchema,
  NO_ENTITLEMENT,
  type Plan,
  type PlanId,
} from '@/features/plus/domain/billing';

const TRIAL_DAYS = 14;
export const SLOW_REPLY_MS = 5000;

export const BILLING_MODES = [
  'succeed',
  'slow',
  'cancel',
  'pending',
  'fail',
  'unreachable',
] as const;

export const fakeBillingSchema = z.object({
  mode: z.enum(BILLING_MODES).default('succeed'),
  /** What the store account owns. */
  entitlement: entitlementSchema.default(NO_ENTITLEMENT),
});

type FakeBillingState = z.infer<typeof fakeBillingSchema>;

export interface FakeBilling extends BillingService {
  readonly store: StoreApi<FakeBillingState>;
  /** Gives the store account `plan`, as a purchase on another device would. */
  readonly grantPlan: (plan: PlanId) => void;
  readonly lapsePlan: () => void;
}

const PURCHASE_FAILURES: Partial<
  Record<FakeBillingState['mode'], BillingFailure>
> = {
  cancel: 'cancelled',
  pending: 'pending',
  fail: 'failed',
};

/** A store that answers as `store`'s mode says. Its trial is offered once. */
export function createFakeBilling(
  store: StoreApi<FakeBillingState>,
  clock: Clock
): FakeBilling {
  const getEntitlement = (): Entitlement => store.getState().entitlement;
  const isTrialOffered = (): boolean => getEntitlement().plan === null;

  async function sendReply<T>(
    getReply: () => Result<T, BillingFailure>
  ): BillingResult<T> {
    const { mode } = store.getState();
    if (mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return mode === 'unreachable' ? err('unavailable') : getReply();
  }

  function listPlans(): Plan[] {
    return [
      {
        id: 'yearly',
        price: '9,99\u00A0€',
        amount: 9.99,
        trialDays: isTrialOffered() ? TRIAL_DAYS : null,
      },
      { id: 'monthly', price: '1,49\u00A0€', amount: 1.49, trialDays: null },
      { id: 'lifetime', price: '24,99\u00A0€', amount: 24.99, trialDays: null },
    ];
  }

  function grantPlan(plan: PlanId): void {
    const trialEnds =
      plan === 'yearly' && isTrialOffered()
        ? addDays(clock.now(), TRIAL_DAYS).toISOString()
        : null;
    const periodEnd = addMonths(
      clock.now(),
      plan === 'yearly' ? 12 : 1
    ).toISOString();
    const expiresAt = plan === 'lifetime' ? null : (trialEnds ?? periodEnd);
    store.setState({
      entitlement: { active: true, plan, trialEnds, expiresAt },
    });
  }

  return {
    store,
    grantPlan,
    lapsePlan: () =>
      store.setState({
        entitlement: {
          active: false,
          plan: getEntitlement().plan ?? 'monthly',
          trialEnds: null,
          expiresAt: new Date(clock.now()).toISOString(),
        },
      }),
    getPlans: () => sendReply(() => ok(listPlans())),
    getEntitlement: () => sendReply(() => ok(getEntitlement())),
    restore: () =>
      sendReply(() =>
        store.getState().mode === 'fail' ? err('failed') : ok(getEntitlement())
      ),
    purchase: (plan) =>
      sendReply(() => {
        const failure = PURCHASE_FAILURES[store.getState().mode];
        if (failure) return err(failure);
        grantPlan(plan);
        return ok(getEntitlement());
      }),
  };
}
