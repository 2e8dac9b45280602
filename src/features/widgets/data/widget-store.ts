import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';
import type { Favourite } from '@/features/favourites';

const widgetSettingsSchema = z.object({
  /** Line IDs by stop ID. */
  lineFilters: z.record(z.string(), z.array(z.string())),
  /** Only on Android; iOS stores a widget's stop itself. */
  stopIdsByWidgetId: z.record(z.string(), z.string()),
});

type WidgetSettings = Readonly<z.infer<typeof widgetSettingsSchema>>;

interface WidgetActions {
  readonly setLineFilter: (stopId: string, lineIds: readonly string[]) => void;
  readonly setWidgetStop: (widgetId: number, stopId: string) => void;
  readonly removeWidget: (widgetId: number) => void;
}

export type WidgetStore = StoreApi<WidgetSettings & WidgetActions>;

/** A stop's widgets follow the favourite's line filter until they have one of their own. */
export function getWidgetLineIds(
  { lineFilters }: WidgetSettings,
  favourite: Favourite
): readonly string[] {
  return lineFilters[favourite.stopId] ?? favourite.lineFilter;
}

export function createWidgetStore(
  storage: KeyValueStorage
): Promise<WidgetStore> {
  return createPersistedStore<WidgetSettings, WidgetActions>({
    storage,
    key: 'widgets',
    version: 1,
    schema: widgetSettingsSchema,
    initialState: { lineFilters: {}, stopIdsByWidgetId: {} },
    createActions: (set, get) => ({
      setLineFilter: (stopId, lineIds) =>
        set({ lineFilters: { ...get().lineFilters, [stopId]: [...lineIds] } }),
      setWidgetStop: (widgetId, stopId) =>
        set({
          stopIdsByWidgetId: { ...get().stopIdsByWidgetId, [widgetId]: stopId },
        }),
      removeWidget(widgetId) {
        const stopIdsByWidgetId = { ...get().stopIdsByWidgetId };
        delete stopIdsByWidgetId[widgetId];
        set({ stopIdsByWidgetId });
      },
    }),
  });
}
