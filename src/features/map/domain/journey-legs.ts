import type { Journey, Leg, Schemas } from '@/core/api/types';
import type { Coordinate } from '@/core/map/projection';

import { decodePolyline } from './path';
import type { MapStop } from './stop-labels';

/** Returns the leg's path, or a line from stop to stop while it has none. */
export function getLegCoordinates(
  { from, to, ride }: Leg,
  path: Schemas['Path'] | null | undefined
): readonly Coordinate[] {
  return path
    ? decodePolyline(path.polyline)
    : [from, ...(ride?.intermediateStops ?? []), to];
}

/** Returns the journey's stops by priority: ends, transfers, then the rest. */
export function getJourneyStops({ legs }: Journey): MapStop[] {
  const endpoints = legs.flatMap(({ from, to }) => [from, to]);
  const essentialStops = [
    ...endpoints.slice(0, 1),
    ...endpoints.slice(-1),
    ...endpoints,
  ];
  return [
    ...essentialStops,
    ...legs.flatMap(({ ride }) => ride?.intermediateStops ?? []),
  ].map(({ stopId, name, town, lat, lon }, index) => ({
    id: stopId ?? `${lat},${lon}`,
    name,
    town,
    lat,
    lon,
    isEssential: index < essentialStops.length,
  }));
}
