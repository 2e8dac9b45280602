import type { Bounds } from '@/core/api/types';
import {
  type Camera,
  type Coordinate,
  fitCamera,
  getCameraBounds,
  getEnclosingBounds,
  type Insets,
  projectCoordinate,
  type Size,
} from '@/core/map/projection';

/** Content this far outside the screen is drawn, so a short pan finds it. */
const OVERSCAN = 64;
const HIT_RADIUS = 24;
/** Leaves room for the plates of the outermost stops. */
const FIT_MARGIN: Size = { width: 168, height: 88 };
const MAX_FIT_ZOOM = 16;

/** Returns the bounds to draw in a map of `size`, whatever its padding. */
export function getDrawnBounds(
  camera: Camera,
  size: Size,
  padding: Insets
): Bounds {
  return getCameraBounds(camera, {
    width: size.width + Math.abs(padding.left - padding.right) + 2 * OVERSCAN,
    height: size.height + Math.abs(padding.top - padding.bottom) + 2 * OVERSCAN,
  });
}

/** Rounds `bounds` outwards to a grid, so that a short pan changes nothing. */
export function snapBounds({ west, south, east, north }: Bounds): Bounds {
  const step = 2 ** Math.ceil(Math.log2((east - west) / 2));
  return {
    west: Math.max(Math.floor(west / step) * step, -180),
    south: Math.max(Math.floor(south / step) * step, -90),
    east: Math.min(Math.ceil(east / step) * step, 180),
    north: Math.min(Math.ceil(north / step) * step, 90),
  };
}

/** Returns the camera that shows `coordinates` inside the padding. */
export function fitCoordinates(
  coordinates: readonly Coordinate[],
  size: Size,
  padding: Insets
): Camera {
  const { center, zoom } = fitCamera(getEnclosingBounds(coordinates), {
    width: size.width - padding.left - padding.right - FIT_MARGIN.width,
    height: size.height - padding.top - padding.bottom - FIT_MARGIN.height,
  });
  return { center, zoom: Math.min(zoom, MAX_FIT_ZOOM) };
}

/** Returns the nearest item within a finger's radius of a press. */
export function findPressedItem<T extends { readonly coordinate: Coordinate }>(
  items: readonly T[],
  press: Coordinate,
  zoom: number
): T | undefined {
  const pressPoint = projectCoordinate(press, zoom);
  let nearestItem: T | undefined;
  let nearestDistance = HIT_RADIUS;
  for (const item of items) {
    const { x, y } = projectCoordinate(item.coordinate, zoom);
    const distance = Math.hypot(x - pressPoint.x, y - pressPoint.y);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}
