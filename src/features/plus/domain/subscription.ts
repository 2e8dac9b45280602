import type { Entitlement, Plan } from './billing';

const MONTHS_IN_YEAR = 12;

export type SubscriptionStatus = 'free' | 'trial' | 'active' | 'lapsed';

/** Only the store ends an entitlement: `expiresAt` may pass while a renewal is unknown to the app. */
export function getSubscriptionStatus(
  entitlement: Entitlement,
  now: number
): SubscriptionStatus {
  if (!entitlement.active) return entitlement.plan === null ? 'free' : 'lapsed';
  const isInTrial =
    entitlement.trialEnds !== null && now < Date.parse(entitlement.trialEnds);
  return isInTrial ? 'trial' : 'active';
}

/** Returns the whole percentage that the yearly plan saves over twelve months, or 0. */
export function getYearlySavingPercent(plans: readonly Plan[]): number {
  const yearly = plans.find((plan) => plan.id === 'yearly');
  const monthly = plans.find((plan) => plan.id === 'monthly');
  if (!yearly || !monthly) return 0;
  const priceRatio = yearly.amount / (monthly.amount * MONTHS_IN_YEAR);
  return Math.max(0, Math.floor((1 - priceRatio) * 100));
}
