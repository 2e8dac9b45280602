import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';

/** Change this when a persisted response changes shape; older caches are dropped. */
const CACHE_FORMAT_VERSION = '1';

const MAX_STORED_AGE_MS = millisecondsInDay;

/** Creates the query client and restores the responses of the previous run. */
export async function createQueryClient(
  storage: KeyValueStorage
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: millisecondsInHour,
        retry: false,
        // The connectivity report can be wrong, so requests are always tried.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
    },
  });
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'query-cache' }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_STORED_AGE_MS,
    dehydrateOptions: {
      // Each start restarts `gcTime`, so short sessions would never drop a response.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist === true &&
        Date.now() - state.dataUpdatedAt < MAX_STORED_AGE_MS,
    },
  });
  // An unreadable cache is deleted by the persister; the app starts without it.
  await restoration.catch(() => undefined);
  return queryClient;
}
