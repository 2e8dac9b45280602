import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/core/api/api-client';
import type { ApiFailureKind } from '@/core/api/api-failure';
import type { Stop, StopIndex } from '@/core/api/types';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import {
  readStoredValue,
  writeStoredValue,
} from '@/core/storage/persisted-store';

import { createStopCatalog, type StopCatalog } from '../domain/stop-catalog';

const DOWNLOAD_TIMEOUT_MS = 60_000;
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
  /** Why the last download failed. */
  readonly failureKind: ApiFailureKind | null;
  /** Loads the local index once, then downloads the server's if its version differs. */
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

  return createStore<StopCatalogState>((set, get) => ({
    catalog: createStopCatalog({ version: '', stops: [] }),
    failureKind: null,
    updateCatalog: async () => {
      if (get().catalog.stops.length === 0) {
        set({
          catalog: createStopCatalog(await loadLocalIndex()),
          failureKind: null,
        });
      }
      const { version } = get().catalog;
      const result = await api.get('/stops', {
        headers: { 'If-None-Match': `"${version}"` },
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      if (result.isErr()) {
        set({
          failureKind:
            result.error.status === NOT_MODIFIED_STATUS
              ? null
              : result.error.kind,
        });
      } else if (result.value.version !== version) {
        set({ catalog: createStopCatalog(result.value), failureKind: null });
        // After a failed write the next start downloads the index again.
        await writeStoredValue(storageOptions, result.value).catch(
          () => undefined
        );
      }
    },
  }));
}
