import type { Trip } from '@/core/api/types';
import {
  POLL_INTERVAL_MS,
  type ServerState,
  useServerQuery,
} from '@/core/api/use-server-query';

export function useTrip(
  tripId: string,
  serviceDate: string
): ServerState<Trip> {
  return useServerQuery({
    queryKey: ['trip', tripId, serviceDate],
    request: (api, signal) =>
      api.get('/trips', { query: { tripId, serviceDate }, signal }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
}
