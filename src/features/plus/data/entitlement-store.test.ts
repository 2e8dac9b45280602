import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createPlusAdapters } from '@dev/testing/plus';
import { ok } from 'neverthrow';

import { unavailableBilling } from '@/platform/unavailable-billing';

import { NO_ENTITLEMENT } from '../domain/billing';
import { createEntitlementStore } from './entitlement-store';

const MONTHLY = {
  active: true,
  plan: 'monthly',
  trialEnds: null,
  expiresAt: '2020-01-01T00:00:00Z',
};

test('the last known entitlement holds after a restart while the store is unreachable', async () => {
  const storage = createMemoryStorage();
  (await createEntitlementStore(storage, unavailableBilling))
    .getState()
    .setEntitlement(MONTHLY);

  const restarted = await createEntitlementStore(storage, unavailableBilling);
  await restarted.getState().refreshEntitlement();

  expect(restarted.getState().entitlement).toEqual(MONTHLY);
});

test('a refresh applies a lapse', async () => {
  const { billing } = createPlusAdapters();
  const store = await createEntitlementStore(createMemoryStorage(), billing);
  store.getState().setEntitlement(MONTHLY);

  billing.lapsePlan();
  await store.getState().refreshEntitlement();

  expect(store.getState().entitlement.active).toBe(false);
});

test('an answer requested before a purchase does not revoke it', async () => {
  const billing = {
    ...unavailableBilling,
    getEntitlement: async () => ok(NO_ENTITLEMENT),
  };
  const store = await createEntitlementStore(createMemoryStorage(), billing);

  const refresh = store.getState().refreshEntitlement();
  store.getState().setEntitlement(MONTHLY);
  await refresh;

  expect(store.getState().entitlement).toEqual(MONTHLY);
});
