import { createLocationProvider } from '@dev/testing/test-adapters';

import { createLocationStore } from './location-store';

const POSITION = { lat: 51.05, lon: 13.73 };

/** Returns the location after a successful fix and, `elapsedMs` later, a failed one. */
async function failFixAfter(elapsedMs) {
  const provider = createLocationProvider(POSITION);
  const clock = { now: () => 0 };
  const store = createLocationStore(provider, clock);
  await store.getState().refreshLocation();

  clock.now = () => elapsedMs;
  provider.getPosition = () => Promise.reject(new Error('No fix.'));
  await store.getState().refreshLocation();
  return store.getState().location;
}

test('a failed fix keeps a recent position', async () => {
  expect((await failFixAfter(60_000)).position).toEqual(POSITION);
});

test('a failed fix drops a position of five minutes ago', async () => {
  expect((await failFixAfter(300_000)).status).toBe('unavailable');
});
