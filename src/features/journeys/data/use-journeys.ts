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

function formatEndpoint(endpoint: string, position: Position | null): string {
  if (endpoint !== CURRENT_LOCATION || !position) return endpoint;
  return [position.lat, position.lon]
    .map((degrees) => degrees.toFixed(POSITION_FRACTION_DIGITS))
    .join(',');
}

/** Polls the options for `search`. A search that uses the location needs `position`. */
export function useJourneys(
  search: JourneySearch,
  position: Position | null
): ServerState<Journey[]> {
  const query = {
    ...search,
    from: formatEndpoint(search.from, position),
    to: formatEndpoint(search.to, position),
    time:
      search.time === null ? undefined : new Date(search.time).toISOString(),
  };
  return useServerQuery({
    queryKey: [JOURNEYS_QUERY_KEY, query],
    request: (api, signal) =>
      api.get('/journeys', { query, signal }).map(({ journeys }) => journeys),
    pollIntervalMs: POLL_INTERVAL_MS,
    keepsPreviousData: true,
    // The response contains the position, which must not reach storage.
    persist: !usesLocation(search),
  });
}
