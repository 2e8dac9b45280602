import { createStore } from 'zustand';

import { createApiClient } from '@/core/api/api-client';
import { createQueryClient } from '@/core/api/query-client';
import { createI18n } from '@/core/i18n/create-i18n';
import { selectLanguage } from '@/core/i18n/languages';
import { createLocationStore } from '@/core/location/location-store';
import { createMonitoredStorage } from '@/core/storage/monitored-storage';

import type { CoreAdapters, CoreServices } from './core-services';

const QUERY_TIMEOUT_MS = 30_000;

export async function createCoreServices(
  adapters: CoreAdapters
): Promise<CoreServices> {
  const { apiUrl, httpAdapter } = adapters;
  return {
    ...adapters,
    storage: createMonitoredStorage(adapters.storage),
    api: createApiClient(apiUrl, httpAdapter),
    queryApi: createApiClient(apiUrl, httpAdapter, QUERY_TIMEOUT_MS),
    queryClient: await createQueryClient(adapters.fileStorage),
    slowQueriesStore: createStore<readonly string[]>(() => []),
    i18n: await createI18n(selectLanguage(adapters.deviceLanguageCodes)),
    nowStore: createStore(adapters.clock.now),
    locationStore: createLocationStore(
      adapters.locationProvider,
      adapters.clock
    ),
  };
}
