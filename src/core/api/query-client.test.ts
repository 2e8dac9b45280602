import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { millisecondsInHour } from 'date-fns/constants';

import { createQueryClient } from './query-client';

/** Starts the app at `hour`, requests one response and ends without a timer left. */
async function runSession(storage, hour) {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 13) + hour * millisecondsInHour,
  });
  const queryClient = await createQueryClient(storage);
  await queryClient.fetchQuery({
    queryKey: [hour],
    queryFn: () => 'response',
    meta: { persist: true },
  });
  await jest.advanceTimersByTimeAsync(5000);
  jest.clearAllTimers();
  return queryClient;
}

test('short sessions do not keep a response for over a day', async () => {
  const storage = createMemoryStorage();
  for (const hour of [0, 20, 30]) await runSession(storage, hour);

  const queryClient = await runSession(storage, 31);

  expect(queryClient.getQueriesData({}).map(([[hour]]) => hour)).toEqual([
    20, 30, 31,
  ]);
});
