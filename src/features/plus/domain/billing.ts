import type { Result } from 'neverthrow';
import { z } from 'zod';

/** In the order of the Plus screen. */
export const PLAN_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  readonly id: PlanId;
  /** The price as the store formats it, with the currency. */
  readonly price: string;
  /** The price in the currency's main unit, for comparing plans. */
  readonly amount: number;
  /** Null when the plan has no trial or this store account has used it. */
  readonly trialDays: number | null;
}

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** The current plan, or the last one after a lapse. */
  plan: z.enum(PLAN_IDS).nullable(),
  trialEnds: z.iso.datetime({ offset: true }).nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  trialEnds: null,
  expiresAt: null,
};

/** `pending`: the store awaits an approval or a payment. `unavailable`: the store gave no answer. */
export type BillingFailure = 'cancelled' | 'pending' | 'failed' | 'unavailable';

export type BillingResult<T> = Promise<Result<T, BillingFailure>>;

/** The app store's billing. No method rejects. docs/plus.md lists the duties of an adapter. */
export interface BillingService {
  readonly getPlans: () => BillingResult<readonly Plan[]>;
  readonly purchase: (plan: PlanId) => BillingResult<Entitlement>;
  readonly restore: () => BillingResult<Entitlement>;
  readonly getEntitlement: () => BillingResult<Entitlement>;
}
