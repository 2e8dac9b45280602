import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '@/core/device/device-status';
import { useLanguage } from '@/core/i18n/use-language';
import { createServiceContext } from '@/core/services/create-service-context';
import { useFavourites } from '@/features/favourites';
import { usePackIndex } from '@/features/offline';
import { useHasPlus } from '@/features/plus';

import type { WidgetService } from '../data/widget-service';

/** Merges a burst of changes into one update, and keeps it out of the app's start. */
export const UPDATE_DEBOUNCE_MS = 2000;

export const [WidgetsContext, useWidgetService] =
  createServiceContext<WidgetService>('Widgets');

/** Redraws the widgets when their inputs change, and when the user leaves the app and can see them. */
export function useWidgetUpdates(): void {
  const { store, updateWidgets } = useWidgetService();
  const lineFilters = useStore(store, (state) => state.lineFilters);
  const hasPlus = useHasPlus();
  const favourites = useFavourites();
  const packs = usePackIndex();
  const language = useLanguage();
  const isForeground = useIsForeground();

  useEffect(() => {
    const timer = setTimeout(() => void updateWidgets(), UPDATE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [updateWidgets, lineFilters, hasPlus, favourites, packs, language]);

  useEffect(() => {
    if (!isForeground) void updateWidgets();
  }, [updateWidgets, isForeground]);
}
