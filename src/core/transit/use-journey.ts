import type { Journey } from '@/core/api/types';
import {
  POLL_INTERVAL_MS,
  type ServerState,
  useServerQuery,
} from '@/core/api/use-server-query';

export function getJourneyQueryKey(id: string): readonly string[] {
  return ['journey', id];
}

/** Polls a planned journey with its intermediate stops and current delays. */
export function useJourney(id: string): ServerState<Journey> {
  return useServerQuery({
    queryKey: getJourneyQueryKey(id),
    request: (api, signal) =>
      api.get('/journeys/detail', { query: { id }, signal }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
