import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

import {
  type BoardFilter,
  boardFilterSchema,
  NIGHT_MODES,
  type NightMode,
} from '../domain/board-options';

const boardOptionsSchema = z.object({
  nightMode: z.enum(NIGHT_MODES),
  /** By stop ID. */
  filters: z.record(z.string(), boardFilterSchema),
});

type BoardOptions = Readonly<z.infer<typeof boardOptionsSchema>>;

interface BoardActions {
  readonly setNightMode: (nightMode: NightMode) => void;
  readonly setFilter: (stopId: string, filter: BoardFilter) => void;
}

export type BoardStore = StoreApi<BoardOptions & BoardActions>;

/** The options belong to the device, so they are not synced. */
export function createBoardStore(
  storage: KeyValueStorage
): Promise<BoardStore> {
  return createPersistedStore<BoardOptions, BoardActions>({
    storage,
    key: 'board',
    version: 1,
    schema: boardOptionsSchema,
    initialState: { nightMode: 'auto', filters: {} },
    createActions: (set, get) => ({
      setNightMode: (nightMode) => set({ nightMode }),
      setFilter: (stopId, filter) =>
        set({ filters: { ...get().filters, [stopId]: filter } }),
    }),
  });
}
