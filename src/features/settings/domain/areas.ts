import type { AreaId, Bounds } from '@/core/api/types';
import type { Position } from '@/core/geo/distance';

export interface Area {
  readonly id: AreaId;
  /** Bounds of neighbouring areas overlap. */
  readonly bounds: Bounds;
  /** The centre of the area's main town. */
  readonly center: Position;
  /** `partial`: the open data has few disruption reports. */
  readonly completeness: 'full' | 'partial';
}

export const AREA_IDS = [
  'dresden',
  'leipzig',
  'chemnitz',
  'upper-lusatia',
  'vogtland',
] as const satisfies readonly AreaId[];

export const AREAS: Readonly<Record<AreaId, Area>> = {
  dresden: {
    id: 'dresden',
    bounds: { west: 13.18, south: 50.71, east: 14.47, north: 51.55 },
    center: { lat: 51.0493, lon: 13.7381 },
    completeness: 'full',
  },
  leipzig: {
    id: 'leipzig',
    bounds: { west: 11.36, south: 50.81, east: 13.22, north: 52.11 },
    center: { lat: 51.3406, lon: 12.3775 },
    completeness: 'partial',
  },
  chemnitz: {
    id: 'chemnitz',
    bounds: { west: 12.22, south: 50.39, east: 13.66, north: 51.24 },
    center: { lat: 50.8323, lon: 12.9228 },
    completeness: 'partial',
  },
  'upper-lusatia': {
    id: 'upper-lusatia',
    bounds: { west: 14.1, south: 50.81, east: 15.05, north: 51.6 },
    center: { lat: 51.152, lon: 14.9857 },
    completeness: 'partial',
  },
  vogtland: {
    id: 'vogtland',
    bounds: { west: 11.87, south: 50.17, east: 12.59, north: 50.68 },
    center: { lat: 50.4973, lon: 12.1372 },
    completeness: 'partial',
  },
};
