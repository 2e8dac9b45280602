import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

import {
  type Endpoints,
  NO_FILTERS,
  type SearchFilters,
} from '../domain/search';

const MAX_RECENT_JOURNEY_COUNT = 6;

export interface JourneyPreferencesState {
  readonly filters: SearchFilters;
  /** Most recent first. */
  readonly recentJourneys: readonly Endpoints[];
  readonly updateFilters: (changes: Partial<SearchFilters>) => void;
  readonly addRecentJourney: (endpoints: Endpoints) => void;
  readonly clearRecentJourneys: () => void;
}

export type JourneyPreferencesStore = StoreApi<JourneyPreferencesState>;

/** Holds what the planner remembers across restarts. It stores no position. */
export function createJourneyPreferencesStore(
  storage: KeyValueStorage
): Promise<JourneyPreferencesStore> {
  return createPersistedStore({
    storage,
    key: 'journey-preferences',
    version: 1,
    schema: z.object({
      filters: z.object({
        ticketCoveredOnly: z.boolean(),
        stepFreeOnly: z.boolean(),
      }),
      recentJourneys: z.array(z.object({ from: z.string(), to: z.string() })),
    }),
    initialState: { filters: NO_FILTERS, recentJourneys: [] },
    createActions: (set, get) => ({
      updateFilters: (changes: Partial<SearchFilters>) =>
        set({ filters: { ...get().filters, ...changes } }),
      addRecentJourney: ({ from, to }: Endpoints) => {
        const others = get().recentJourneys.filter(
          (recent) => recent.from !== from || recent.to !== to
        );
        set({
          recentJourneys: [{ from, to }, ...others].slice(
            0,
            MAX_RECENT_JOURNEY_COUNT
          ),
        });
      },
      clearRecentJourneys: () => set({ recentJourneys: [] }),
    }),
  });
}
