import { createMemoryStorage } from '@dev/fakes/memory-storage';

import { createJourneyPreferencesStore } from './journey-preferences-store';

async function listRecentDestinations(destinations) {
  const store = await createJourneyPreferencesStore(createMemoryStorage());
  destinations.forEach((to) =>
    store.getState().addRecentJourney({ from: 'origin', to })
  );
  return store.getState().recentJourneys.map(({ to }) => to);
}

test('a repeated journey moves to the front', async () => {
  expect(await listRecentDestinations([...'ABA'])).toEqual([...'AB']);
});

test('only the six latest journeys are kept', async () => {
  expect(await listRecentDestinations([...'ABCDEFG'])).toEqual([...'GFEDCB']);
});

test('filters survive a restart', async () => {
  const storage = createMemoryStorage();
  const store = await createJourneyPreferencesStore(storage);
  store.getState().updateFilters({ stepFreeOnly: true });

  const restarted = await createJourneyPreferencesStore(storage);

  expect(restarted.getState().filters.stepFreeOnly).toBe(true);
});
