import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  type ApiClient,
  LARGE_RESPONSE_TIMEOUT_MS,
} from '@/core/api/api-client';
import type { ApiFailureKind } from '@/core/api/api-failure';
import { awaitResponse } from '@/core/api/slow-response';
import type { Stop, StopIndex } from '@/core/api/types';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import {
  readStoredValue,
  writeStoredValue,
} from '@/core/storage/persisted-store';

import { createStopCatalog, type StopCatalog } from '../domain/stop-catalog';

const NOT_MODIFIED_STATUS = 304;

// The server wrote each stop, and checking all fields of 20,000 would stall
// the first screen.
const stopIndexSchema = z.object({
  version: z.string(),
  stops: z.array(
    z.custom<Stop>(
      (stop) => stop instanceof Object && 'id' in stop && 'name' in stop
    )
  ),
});

export interface StopCatalogState {
  /** Empty until a bundled, stored or downloaded index has loaded. */
  readonly catalog: StopCatalog;
  /** Why the last download failed, or `slow` while it continues. */
  readonly failureKind: ApiFailureKind | null;
  /** Loads the local index once, then downloads the server's if its version differs. It replaces a running download. */
  readonly updateCatalog: () => Promise<void>;
}

export type StopCatalogStore = StoreApi<StopCatalogState>;

interface Dependencies {
  readonly api: ApiClient;
  readonly fileStorage: KeyValueStorage;
  readonly loadBundledStopIndex: () => unknown;
}

export function createStopCatalogStore({
  api,
  fileStorage,
  loadBundledStopIndex,
}: Dependencies): StopCatalogStore {
  const storageOptions = {
    storage: fileStorage,
    key: 'stop-index',
    version: 1,
    schema: stopIndexSchema,
  };

  async function loadLocalIndex(): Promise<StopIndex> {
    const storedIndex = await readStoredValue(storageOptions).catch(
      () => undefined
    );
    return storedIndex ?? stopIndexSchema.parse(loadBundledStopIndex());
  }

  const store = createStore<StopCatalogState>(() => ({
    catalog: createStopCatalog({ version: '', stops: [] }),
    failureKind: null,
    updateCatalog,
  }));
  let activeDownload: AbortController | undefined;

  async function updateCatalog(): Promise<void> {
    activeDownload?.abort();
    activeDownload = new AbortController();
    const { signal } = activeDownload;
    store.setState({ failureKind: null });

    if (store.getState().catalog.stops.length === 0) {
      store.setState({ catalog: createStopCatalog(await loadLocalIndex()) });
    }
    const { version } = store.getState().catalog;
    const result = await awaitResponse(
      api.get('/stops', {
        headers: { 'If-None-Match': `"${version}"` },
        timeoutMs: LARGE_RESPONSE_TIMEOUT_MS,
        signal,
      }),
      (isSlow) => store.setState({ failureKind: isSlow ? 'slow' : null })
    );
    if (signal.aborted) return;

    if (result.isErr()) {
      if (result.error.status !== NOT_MODIFIED_STATUS)
        store.setState({ failureKind: result.error.kind });
      return;
    }
    if (result.value.version === version) return;

    store.setState({ catalog: createStopCatalog(result.value) });
    // After a failed write the next start downloads the index again.
    await writeStoredValue(storageOptions, result.value).catch(() => undefined);
  }

  return store;
}
