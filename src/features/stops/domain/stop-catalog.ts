import type { AreaId, Stop, StopIndex } from '@/core/api/types';
import { getDistanceMeters, type Position } from '@/core/geo/distance';

import { buildSearchIndex, type SearchEntry, searchStops } from './stop-search';

export interface NearbyStop {
  readonly stop: Stop;
  readonly distanceMeters: number;
}

/** The stop index with its lookups. */
export interface StopCatalog extends StopIndex {
  readonly getStop: (stopId: string) => Stop | undefined;
  /** Builds the search index ahead of the first search. */
  readonly prepareSearch: () => void;
  readonly searchStops: (query: string, areaId: AreaId) => Stop[];
  /** Returns the stops within `radiusMeters`, nearest first. */
  readonly findNearbyStops: (
    position: Position,
    radiusMeters: number
  ) => NearbyStop[];
}

export function createStopCatalog({ version, stops }: StopIndex): StopCatalog {
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  let searchIndex: SearchEntry[] | undefined;
  const getSearchIndex = (): SearchEntry[] =>
    (searchIndex ??= buildSearchIndex(stops));

  return {
    version,
    stops,
    getStop: (stopId) => stopsById.get(stopId),
    prepareSearch: getSearchIndex,
    searchStops: (query, areaId) =>
      searchStops(getSearchIndex(), query, areaId),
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
