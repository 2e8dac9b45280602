import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { systemClock } from '@/core/time/clock';

import { createFakeAdSlot } from '../fakes/fake-ad-slot';
import { createFakeBilling, fakeBillingSchema } from '../fakes/fake-billing';

export function createPlusAdapters(adMode = 'house') {
  const billing = createFakeBilling(
    createStore(() => fakeBillingSchema.parse({})),
    systemClock
  );
  return { billing, adSlot: createFakeAdSlot(billing, () => adMode) };
}

function refreshEntitlement(app) {
  return act(() =>
    app.services.plus.entitlementStore.getState().refreshEntitlement()
  );
}

/** Activates Plus in a test app, before or after it is rendered. */
export async function grantPlus(app, plan = 'lifetime') {
  app.services.plus.billing.grantPlan(plan);
  await refreshEntitlement(app);
}

export async function lapsePlus(app) {
  app.services.plus.billing.lapsePlan();
  await refreshEntitlement(app);
}
