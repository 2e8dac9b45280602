import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { Stop } from '@/core/api/types';
import { useIsForeground, useIsOnline } from '@/core/device/device-status';
import { useCoreServices } from '@/core/services/core-services';
import { createServiceContext } from '@/core/services/create-service-context';

import type { RecentStopsStore } from '../data/recent-stops-store';
import type { StopCatalogStore } from '../data/stop-catalog-store';
import type { StopCatalog } from '../domain/stop-catalog';

const INDEXING_INTERVAL_MS = 16;

export interface StopServices {
  readonly catalogStore: StopCatalogStore;
  readonly recentStopsStore: RecentStopsStore;
}

export const [StopsContext, useStopServices] =
  createServiceContext<StopServices>('Stops');

export function useStopCatalog(): StopCatalog {
  return useStore(useStopServices().catalogStore, (state) => state.catalog);
}

export function useStop(stopId: string | undefined): Stop | undefined {
  const catalog = useStopCatalog();
  return stopId === undefined ? undefined : catalog.getStop(stopId);
}

/** Loads the stop index after the first render. Looks for a new one on return to the app, at most hourly. */
export function useStopCatalogUpdates(): void {
  const { catalogStore } = useStopServices();
  const { clock } = useCoreServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const checkedAt = useRef(-Infinity);

  useEffect(() => {
    const { failureKind, updateCatalog } = catalogStore.getState();
    const isDue =
      failureKind !== null ||
      clock.now() - checkedAt.current > millisecondsInHour;
    if (isForeground && isDue) {
      checkedAt.current = clock.now();
      void updateCatalog();
    }
  }, [catalogStore, clock, isOnline, isForeground]);
}

/** Builds the search index in batches between frames, so that it delays neither a screen nor a keystroke. */
export function useSearchIndexing(): void {
  const catalog = useStopCatalog();

  useEffect(() => {
    const timer = setInterval(() => {
      if (catalog.extendSearchIndex()) clearInterval(timer);
    }, INDEXING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [catalog]);
}
