import { encode } from '@googlemaps/polyline-codec';

import type { Schemas } from '@/core/api/types';

import { TRAM_11 } from '../fakes/api-fixtures';

type TrackCall = Schemas['TrackCall'];

/** Builds a call from RFC 3339 times. */
export function buildCall(
  arrival: string,
  departure = arrival,
  delaySec: number | null = null
): TrackCall {
  return {
    plannedArrival: Date.parse(arrival) / 1000,
    plannedDeparture: Date.parse(departure) / 1000,
    arrivalDelaySec: delaySec,
    departureDelaySec: delaySec,
  };
}

interface TrackFixture {
  /** Latitude and longitude pairs. */
  readonly points: [number, number][];
  /** Defaults to a stop at each point. */
  readonly stopPointIndexes?: number[];
  readonly calls: TrackCall[];
}

/** Builds one track of {@link TRAM_11} for each fixture: `trip-0` and so on. */
export function buildTrackSet(
  ...fixtures: TrackFixture[]
): Schemas['TrackSet'] {
  return {
    computedAt: '2027-01-13T08:02:00+01:00',
    truncated: false,
    lines: [TRAM_11],
    paths: fixtures.map(({ points, stopPointIndexes }) => ({
      polyline: encode(points),
      stopPointIndexes: stopPointIndexes ?? points.map((_, index) => index),
    })),
    tracks: fixtures.map(({ calls }, index) => ({
      tripId: `trip-${index}`,
      serviceDate: '2027-01-13',
      lineId: TRAM_11.id,
      headsign: 'Zschertnitz',
      pathIndex: index,
      calls,
    })),
  };
}
