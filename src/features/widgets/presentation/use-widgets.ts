import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground, useIsOnline } from '@/core/device/device-status';
import { useLanguage } from '@/core/i18n/use-language';
import { createServiceContext } from '@/core/services/create-service-context';
import { useNowSelector } from '@/core/time/use-now';
import { useFavourites } from '@/features/favourites';
import { usePackIndex } from '@/features/offline';
import { useHasPlus } from '@/features/plus';

import type { WidgetService } from '../data/widget-service';

/** Merges a burst of changes into one update, and keeps it out of the app's start. */
export const UPDATE_DEBOUNCE_MS = 2000;
const UPDATE_INTERVAL_MS = 15 * millisecondsInMinute;

export const [WidgetsContext, useWidgetService] =
  createServiceContext<WidgetService>('Widgets');

/** Redraws the widgets when what they show has changed, and when the user leaves the app. */
export function useWidgetUpdates(): void {
  const { store, updateWidgets } = useWidgetService();
  const lineFilters = useStore(store, (state) => state.lineFilters);
  const hasPlus = useHasPlus();
  const favourites = useFavourites();
  const packs = usePackIndex();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const intervalIndex = useNowSelector((now) =>
    Math.floor(now / UPDATE_INTERVAL_MS)
  );

  useEffect(() => {
    // Timers do not fire in the background.
    if (!isForeground) return void updateWidgets();
    const timer = setTimeout(() => void updateWidgets(), UPDATE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    updateWidgets,
    lineFilters,
    hasPlus,
    favourites,
    packs,
    language,
    isOnline,
    isForeground,
    intervalIndex,
  ]);
}
