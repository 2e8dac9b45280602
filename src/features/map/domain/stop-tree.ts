import KDBush from 'kdbush';

import type { Bounds, Mode, Stop } from '@/core/api/types';
import { getDistanceMeters } from '@/core/geo/distance';
import type { Coordinate } from '@/core/map/projection';

/** More candidates than this cannot all get a dot on any screen. */
const MAX_CANDIDATES = 1500;
/** About 250 m, the furthest that a platform lies from its stop's centre. */
const PLATFORM_RADIUS_DEGREES = 0.003;

/** A spatial index of stops, whose item numbers are their ranks. */
export interface StopTree {
  readonly stopsByImportance: readonly Stop[];
  readonly tree: KDBush;
}

export function buildStopTree(stops: readonly Stop[]): StopTree {
  const stopsByImportance = [...stops].sort(
    (a, b) => b.importance - a.importance
  );
  const tree = new KDBush(stops.length);
  for (const { lon, lat } of stopsByImportance) tree.add(lon, lat);
  return { stopsByImportance, tree: tree.finish() };
}

/** Returns the stops in `bounds` that pass `isIncluded`, by importance. */
export function findStopsInBounds(
  { stopsByImportance, tree }: StopTree,
  { west, south, east, north }: Bounds,
  isIncluded: (stop: Stop) => boolean
): Stop[] {
  // Flagging ranks and reading them in order is several times faster than sorting.
  const isInBounds = new Uint8Array(stopsByImportance.length);
  for (const rank of tree.range(west, south, east, north)) isInBounds[rank] = 1;

  const stops: Stop[] = [];
  for (let rank = 0; rank < isInBounds.length; rank++) {
    const stop = isInBounds[rank] && stopsByImportance[rank];
    if (stop && isIncluded(stop)) stops.push(stop);
    if (stops.length === MAX_CANDIDATES) break;
  }
  return stops;
}

function findStopOfPlatform(
  { stopsByImportance, tree }: StopTree,
  platform: Coordinate,
  mode: Mode
): Stop | undefined {
  return tree
    .within(platform.lon, platform.lat, PLATFORM_RADIUS_DEGREES)
    .flatMap((rank) => stopsByImportance[rank] ?? [])
    .filter(({ modes }) => modes.includes(mode))
    .sort(
      (a, b) => getDistanceMeters(a, platform) - getDistanceMeters(b, platform)
    )[0];
}

/**
 * Returns the stop of `mode` nearest to each of a path's `platforms`, moved to
 * that platform so that it lies on the path. The path's ends come first.
 */
export function findStopsOfPlatforms(
  stopTree: StopTree,
  platforms: readonly Coordinate[],
  mode: Mode
): Stop[] {
  return [...platforms.slice(-1), ...platforms.slice(0, -1)].flatMap(
    (platform) => {
      const stop = findStopOfPlatform(stopTree, platform, mode);
      return stop ? { ...stop, ...platform } : [];
    }
  );
}
