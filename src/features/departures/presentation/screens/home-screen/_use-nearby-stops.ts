import { useMemo } from 'react';

import { useLocation } from '@/core/location/use-location';
import { useFavourites } from '@/features/favourites';
import { type NearbyStop, useStopCatalog } from '@/features/stops';

export const NEARBY_RADIUS_METERS = 3000;
const NEARBY_STOP_COUNT = 5;

/** Returns the nearest stops that are not favourites, nearest first. */
export function useNearbyStops(): NearbyStop[] {
  const { position } = useLocation();
  const catalog = useStopCatalog();
  const favourites = useFavourites();

  return useMemo(() => {
    if (!position) return [];
    const favouriteStopIds = new Set(favourites.map(({ stopId }) => stopId));
    return catalog
      .findNearbyStops(position, NEARBY_RADIUS_METERS)
      .filter(({ stop }) => !favouriteStopIds.has(stop.id))
      .slice(0, NEARBY_STOP_COUNT);
  }, [position, catalog, favourites]);
}
