import { err } from 'neverthrow';

import type {
  BillingResult,
  BillingService,
} from '@/features/plus/domain/billing';

async function reportUnavailable(): BillingResult<never> {
  return err('unavailable');
}

/** The release has no store adapter, so it never grants Plus. See docs/plus.md. */
export const unavailableBilling: BillingService = {
  getPlans: reportUnavailable,
  purchase: reportUnavailable,
  restore: reportUnavailable,
  getEntitlement: reportUnavailable,
};
