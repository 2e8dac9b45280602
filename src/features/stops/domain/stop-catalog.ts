import type { AreaId, Stop, StopIndex } from '@/core/api/types';
import { getDistanceMeters, type Position } from '@/core/geo/distance';

import {
  buildSearchEntries,
  type SearchEntry,
  searchStops,
} from './stop-search';

/** Few enough stops to index within one frame on a phone. */
const INDEX_BATCH_SIZE = 200;

export interface NearbyStop {
  readonly stop: Stop;
  readonly distanceMeters: number;
}

/** The stop index with its lookups. */
export interface StopCatalog extends StopIndex {
  readonly getStop: (stopId: string) => Stop | undefined;
  /** Adds the next few stops to the search index, and returns whether it is complete. */
  readonly extendSearchIndex: () => boolean;
  /** Completes the search index first, if necessary. */
  readonly searchStops: (query: string, areaId: AreaId) => Stop[];
  /** Returns the stops within `radiusMeters`, nearest first. */
  readonly findNearbyStops: (
    position: Position,
    radiusMeters: number
  ) => NearbyStop[];
}

export function createStopCatalog({ version, stops }: StopIndex): StopCatalog {
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const searchIndex: SearchEntry[] = [];

  function extendSearchIndex(): boolean {
    const start = searchIndex.length;
    searchIndex.push(
      ...buildSearchEntries(stops.slice(start, start + INDEX_BATCH_SIZE))
    );
    return searchIndex.length === stops.length;
  }

  return {
    version,
    stops,
    getStop: (stopId) => stopsById.get(stopId),
    extendSearchIndex,
    searchStops: (query, areaId) => {
      while (searchIndex.length < stops.length) extendSearchIndex();
      return searchStops(searchIndex, query, areaId);
    },
    findNearbyStops: (position, radiusMeters) =>
      stops
        .filter((stop) => getDistanceMeters(position, stop) <= radiusMeters)
        .map((stop) => ({
          stop,
          distanceMeters: getDistanceMeters(position, stop),
        }))
        .sort((a, b) => a.distanceMeters - b.distanceMeters),
  };
}
