import type { Bounds } from '@/core/api/types';
import type { Position } from '@/core/geo/distance';

export type Coordinate = Position;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export interface Camera {
  readonly center: Coordinate;
  /** Google's scale: the world is `256 * 2 ** zoom` points wide. */
  readonly zoom: number;
}

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 18;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Projects to Web Mercator, in points from the world's north-west corner. */
export function projectCoordinate(
  { lat, lon }: Coordinate,
  zoom: number
): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE));
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of {@link projectCoordinate}. */
export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.asin(Math.tanh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the bounds of a rectangle of `size` points around the camera. */
export function getCameraBounds({ center, zoom }: Camera, size: Size): Bounds {
  const { x, y } = projectCoordinate(center, zoom);
  const [dx, dy] = [size.width / 2, size.height / 2];
  const northWest = unprojectPoint({ x: x - dx, y: y - dy }, zoom);
  const southEast = unprojectPoint({ x: x + dx, y: y + dy }, zoom);
  return {
    west: northWest.lon,
    south: southEast.lat,
    east: southEast.lon,
    north: northWest.lat,
  };
}

/** Returns the closest camera that shows all of `bounds` in `size` points. */
export function fitCamera(bounds: Bounds, size: Size): Camera {
  const min = projectCoordinate({ lat: bounds.north, lon: bounds.west }, 0);
  const max = projectCoordinate({ lat: bounds.south, lon: bounds.east }, 0);
  const scale = Math.min(
    Math.max(size.width, 1) / (max.x - min.x),
    Math.max(size.height, 1) / (max.y - min.y)
  );
  const middle = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  return {
    center: unprojectPoint(middle, 0),
    zoom: clampZoom(Math.log2(scale)),
  };
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function getEnclosingBounds(coordinates: readonly Coordinate[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return { west, south, east, north };
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return (
    a.west <= b.east &&
    a.east >= b.west &&
    a.south <= b.north &&
    a.north >= b.south
  );
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
