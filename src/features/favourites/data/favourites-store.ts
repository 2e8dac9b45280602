import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Stop } from '@/core/api/types';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

import {
  type Favourite,
  favouriteSchema,
  moveFavourite,
} from '../domain/favourite';

export type FavouriteStop = Pick<Stop, 'id' | 'name' | 'town' | 'lat' | 'lon'>;

export interface FavouriteActions {
  readonly addFavourite: (
    stop: FavouriteStop,
    lineFilter?: readonly string[]
  ) => void;
  readonly removeFavourite: (stopId: string) => void;
  readonly setLineFilter: (
    stopId: string,
    lineFilter: readonly string[]
  ) => void;
  readonly moveFavourite: (stopId: string, targetIndex: number) => void;
  /** Replaces the records without new timestamps, for sync. */
  readonly replaceRecords: (records: readonly Favourite[]) => void;
}

export interface FavouritesState extends FavouriteActions {
  /** One record for each stop, deleted ones included. */
  readonly records: readonly Favourite[];
}

export type FavouritesStore = StoreApi<FavouritesState>;

interface Dependencies {
  readonly storage: KeyValueStorage;
  readonly createId: () => string;
  readonly createTimestamp: () => string;
}

export function createFavouritesStore({
  storage,
  createId,
  createTimestamp,
}: Dependencies): Promise<FavouritesStore> {
  return createPersistedStore<
    Pick<FavouritesState, 'records'>,
    FavouriteActions
  >({
    storage,
    key: 'favourites',
    version: 1,
    schema: z.object({ records: z.array(favouriteSchema) }),
    initialState: { records: [] },
    createActions: (set, get) => {
      function updateRecord(stopId: string, changes: Partial<Favourite>): void {
        const records = get().records.map((record) =>
          record.stopId === stopId
            ? { ...record, ...changes, updatedAt: createTimestamp() }
            : record
        );
        set({ records });
      }

      return {
        addFavourite: (
          { id: stopId, name, town, lat, lon },
          lineFilter = []
        ) => {
          const timestamp = createTimestamp();
          const previous = get().records.find(
            (record) => record.stopId === stopId
          );
          const others = get().records.filter((record) => record !== previous);
          const favourite = {
            id: previous?.id ?? createId(),
            stopId,
            name,
            town,
            lat,
            lon,
            lineFilter: [...lineFilter],
            sortIndex:
              Math.max(-1, ...others.map((record) => record.sortIndex)) + 1,
            createdAt: previous?.createdAt ?? timestamp,
            deleted: false,
            updatedAt: timestamp,
            sortedAt: timestamp,
          };
          set({ records: [...others, favourite] });
        },
        removeFavourite: (stopId) => updateRecord(stopId, { deleted: true }),
        setLineFilter: (stopId, lineFilter) =>
          updateRecord(stopId, { lineFilter: [...lineFilter] }),
        moveFavourite: (stopId, targetIndex) =>
          set({
            records: moveFavourite(get().records, {
              stopId,
              targetIndex,
              sortedAt: createTimestamp(),
            }),
          }),
        replaceRecords: (records) => set({ records }),
      };
    },
  });
}
