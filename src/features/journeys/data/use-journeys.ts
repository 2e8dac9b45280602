import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Journey } from '@/core/api/types';
import {
  POLL_INTERVAL_MS,
  type ServerState,
  useServerQuery,
} from '@/core/api/use-server-query';
import type { Position } from '@/core/geo/distance';

import {
  CURRENT_LOCATION,
  type JourneySearch,
  usesLocation,
} from '../domain/search';

export const JOURNEYS_QUERY_KEY = 'journeys';

/** About 10 m, which is all that a walking estimate needs. */
const POSITION_FRACTION_DIGITS = 4;

function formatPosition({ lat, lon }: Position): string {
  return [lat, lon]
    .map((degrees) => degrees.toFixed(POSITION_FRACTION_DIGITS))
    .join(',');
}

/** Refreshes the options when `coordinates` change. */
function useRefreshOnMove(coordinates: string | undefined): void {
  const queryClient = useQueryClient();
  const previousCoordinates = useRef(coordinates);
  useEffect(() => {
    if (coordinates === previousCoordinates.current) return;
    previousCoordinates.current = coordinates;
    void queryClient.invalidateQueries({ queryKey: [JOURNEYS_QUERY_KEY] });
  }, [coordinates, queryClient]);
}

/** Polls the options for `search`. A search that uses the location needs `position`. */
export function useJourneys(
  search: JourneySearch,
  position: Position | null
): ServerState<Journey[]> {
  const coordinates =
    usesLocation(search) && position ? formatPosition(position) : undefined;
  const formatEndpoint = (endpoint: string): string =>
    endpoint === CURRENT_LOCATION && coordinates ? coordinates : endpoint;
  const query = {
    ...search,
    from: formatEndpoint(search.from),
    to: formatEndpoint(search.to),
    time:
      search.time === null ? undefined : new Date(search.time).toISOString(),
  };

  const state = useServerQuery({
    // The key omits the position, so that a rider who moves offline keeps the options.
    queryKey: [JOURNEYS_QUERY_KEY, search],
    request: (api, signal) =>
      api.get('/journeys', { query, signal }).map(({ journeys }) => journeys),
    pollIntervalMs: POLL_INTERVAL_MS,
    keepsPreviousData: true,
    // The response contains the position, which must not reach storage.
    persist: !usesLocation(search),
  });
  useRefreshOnMove(coordinates);
  return state;
}
