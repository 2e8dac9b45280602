import type { Page } from '@playwright/test';

import { seedStorage } from './app';

const ENTITLEMENTS = {
  none: { active: false, plan: null, trialEnds: null, expiresAt: null },
  active: {
    active: true,
    plan: 'monthly',
    trialEnds: null,
    expiresAt: '2027-02-04T09:00:00Z',
  },
  lapsed: {
    active: false,
    plan: 'monthly',
    trialEnds: null,
    expiresAt: '2027-01-04T09:00:00Z',
  },
};

/** Sets what the fake store owns and how it replies. Call it before `openApp`. */
export async function seedBilling(
  page: Page,
  {
    owns = 'none',
    mode = 'succeed',
  }: { owns?: keyof typeof ENTITLEMENTS; mode?: string }
): Promise<void> {
  const entitlement = ENTITLEMENTS[owns];
  await seedStorage(page, 'dev.billing', { mode, entitlement });
  await seedStorage(page, 'entitlement', { entitlement });
}

/** Starts the app with Plus. Call it before `openApp`. */
export function grantPlus(page: Page): Promise<void> {
  return seedBilling(page, { owns: 'active' });
}
