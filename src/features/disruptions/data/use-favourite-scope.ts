import { millisecondsInHour } from 'date-fns/constants';

import { MAX_BATCH_STOP_COUNT } from '@/core/api/limits';
import type { AreaId } from '@/core/api/types';
import { useServerQuery } from '@/core/api/use-server-query';
import { useFavourites } from '@/features/favourites';
import { useStopCatalog } from '@/features/stops';

import type { DisruptionScope } from '../domain/relevance';

/** Returns the favourite stops in an area with their lines, or undefined while the lines load. */
export function useFavouriteScope(areaId: AreaId): DisruptionScope | undefined {
  const { getStop } = useStopCatalog();
  const favourites = useFavourites().filter(({ stopId }) =>
    getStop(stopId)?.areaIds.includes(areaId)
  );
  // Favourites past the limit match by stop and line filter only.
  const unfilteredStops = favourites
    .filter(({ lineFilter }) => lineFilter.length === 0)
    .slice(0, MAX_BATCH_STOP_COUNT)
    .map(({ stopId }) => ({ stopId }));
  const enabled = unfilteredStops.length > 0;

  const stopLineIds = useServerQuery({
    queryKey: ['stop-line-ids', unfilteredStops],
    request: (api, signal) =>
      api
        .post('/departures/batch', {
          body: { stops: unfilteredStops, limit: 1 },
          signal,
        })
        .map(({ boards }) =>
          boards.flatMap(({ lines }) => lines.map(({ id }) => id))
        ),
    enabled,
    staleTimeMs: millisecondsInHour,
    neverExpires: true,
    persist: true,
  });

  if (enabled && stopLineIds.status === 'loading') return undefined;
  return {
    stopIds: favourites.map(({ stopId }) => stopId),
    lineIds: [
      ...favourites.flatMap(({ lineFilter }) => lineFilter),
      ...(stopLineIds.data ?? []),
    ],
  };
}
