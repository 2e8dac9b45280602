import { millisecondsInHour } from 'date-fns/constants';
import { okAsync, ResultAsync } from 'neverthrow';

import { LARGE_RESPONSE_TIMEOUT_MS } from '@/core/api/api-client';
import type { AreaId, Schemas } from '@/core/api/types';
import { type ServerState, useServerQuery } from '@/core/api/use-server-query';

/** Geometry and schedules change only with a new timetable. */
const TIMETABLE_DATA = { staleTimeMs: millisecondsInHour, neverExpires: true };

export function useNetwork(areaId: AreaId): ServerState<Schemas['Network']> {
  return useServerQuery({
    ...TIMETABLE_DATA,
    queryKey: ['network', areaId],
    request: (api, signal) =>
      api.get('/network', {
        query: { areaId },
        signal,
        timeoutMs: LARGE_RESPONSE_TIMEOUT_MS,
      }),
  });
}

/** A whole trip, or its part between two stop sequence numbers. */
export interface TripSection {
  readonly tripId: string;
  readonly serviceDate: string;
  readonly fromStopSequence?: number;
  readonly toStopSequence?: number;
}

/** Returns one path for each section, and null for each missing one. */
export function useTripPaths(
  sections: readonly (TripSection | undefined)[]
): ServerState<(Schemas['Path'] | null)[]> {
  const queries = sections.map(
    (section) =>
      section && {
        tripId: section.tripId,
        serviceDate: section.serviceDate,
        fromStopSequence: section.fromStopSequence,
        toStopSequence: section.toStopSequence,
      }
  );
  return useServerQuery({
    ...TIMETABLE_DATA,
    queryKey: ['trip-paths', queries],
    enabled: queries.some(Boolean),
    request: (api, signal) =>
      ResultAsync.combine(
        queries.map((query) =>
          query ? api.get('/trips/path', { query, signal }) : okAsync(null)
        )
      ),
  });
}

export interface LineWindow {
  readonly lineId: string;
  /** Epoch milliseconds. */
  readonly startTime: number;
  readonly hours: number;
}

export function useLineTrips({
  lineId,
  startTime,
  hours,
}: LineWindow): ServerState<Schemas['TrackSet']> {
  const query = { lineId, time: new Date(startTime).toISOString(), hours };
  return useServerQuery({
    ...TIMETABLE_DATA,
    queryKey: ['line-trips', query],
    request: (api, signal) => api.get('/line-trips', { query, signal }),
  });
}
