import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

const MAX_RECENT_STOP_COUNT = 8;

export type RecentStopsStore = StoreApi<{
  /** Most recent first. */
  readonly stopIds: readonly string[];
  readonly addRecentStop: (stopId: string) => void;
  readonly clearRecentStops: () => void;
}>;

export function createRecentStopsStore(
  storage: KeyValueStorage
): Promise<RecentStopsStore> {
  return createPersistedStore({
    storage,
    key: 'recent-stops',
    version: 1,
    schema: z.object({ stopIds: z.array(z.string()) }),
    initialState: { stopIds: [] },
    createActions: (set, get) => ({
      addRecentStop: (stopId: string) =>
        set({
          stopIds: [...new Set([stopId, ...get().stopIds])].slice(
            0,
            MAX_RECENT_STOP_COUNT
          ),
        }),
      clearRecentStops: () => set({ stopIds: [] }),
    }),
  });
}
