import { decode } from '@googlemaps/polyline-codec';

import { getDistanceMeters } from '@/core/geo/distance';
import { type Coordinate, interpolateCoordinate } from '@/core/map/projection';

export interface MeasuredPath {
  readonly coordinates: readonly Coordinate[];
  /** For each coordinate, its distance from the start, in metres. */
  readonly distances: readonly number[];
}

export interface PathPosition {
  readonly coordinate: Coordinate;
  /** Degrees clockwise from north, from 0 to below 360. */
  readonly bearing: number;
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

function getBearing(from: Coordinate, to: Coordinate): number {
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const degrees = (Math.atan2(east, to.lat - from.lat) * 180) / Math.PI;
  return (degrees + 360) % 360;
}

export function measurePath(coordinates: readonly Coordinate[]): MeasuredPath {
  let distance = 0;
  const distances = coordinates.map((to, index) => {
    const from = coordinates[index - 1] ?? to;
    distance += getDistanceMeters(from, to);
    return distance;
  });
  return { coordinates, distances };
}

/** Returns the index of the first of the sorted `values` above `limit`. */
export function findUpperBound(
  values: readonly number[],
  limit: number
): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((values[middle] ?? Infinity) > limit) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the position at `distance`, or null for a path without a segment. */
export function locateOnPath(
  { coordinates, distances }: MeasuredPath,
  distance: number
): PathPosition | null {
  const end = Math.min(
    findUpperBound(distances, distance),
    distances.length - 1
  );
  const from = coordinates[end - 1];
  const to = coordinates[end];
  if (!from || !to) return null;

  const startDistance = distances[end - 1] ?? 0;
  const length = (distances[end] ?? 0) - startDistance;
  const fraction = length > 0 ? (distance - startDistance) / length : 0;
  return {
    coordinate: interpolateCoordinate(from, to, fraction),
    bearing: getBearing(from, to),
  };
}
