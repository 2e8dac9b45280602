import type { Bounds } from '@/core/api/types';

export interface Position {
  readonly lat: number;
  readonly lon: number;
}

const METERS_PER_DEGREE = 111_195;
const WALKING_METERS_PER_MINUTE = 4500 / 60;
const WALKING_DETOUR_FACTOR = 1.3;

/** Returns the straight-line distance. The flat projection is accurate across a region. */
export function getDistanceMeters(from: Position, to: Position): number {
  const north = to.lat - from.lat;
  const east =
    (to.lon - from.lon) * Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
}

/** Estimates the walk for a straight-line distance; at least one minute. */
export function estimateWalkMinutes(distanceMeters: number): number {
  return Math.max(
    1,
    Math.round(
      (distanceMeters * WALKING_DETOUR_FACTOR) / WALKING_METERS_PER_MINUTE
    )
  );
}

export function isInsideBounds(
  { lat, lon }: Position,
  bounds: Bounds
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

/** Formats as "280 m" or "1.4 km", with a no-break space. */
export function formatDistance(meters: number, language: string): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  return `${(meters / 1000).toLocaleString(language, { maximumFractionDigits: 1 })}\u00a0km`;
}
