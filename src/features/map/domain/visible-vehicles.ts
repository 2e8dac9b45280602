import type { Bounds, Mode } from '@/core/api/types';
import { isInsideBounds } from '@/core/geo/distance';
import type { Coordinate } from '@/core/map/projection';

import {
  estimatePosition,
  type Vehicle,
  type VehiclePosition,
} from './vehicle';

/** Each marker is a native view and a bitmap, so their number is bounded. */
export const MAX_VEHICLE_MARKERS = 150;

export interface VisibleVehicle {
  readonly vehicle: Vehicle;
  readonly position: VehiclePosition;
  /** The position at the next tick; undefined when the trip ends before it. */
  readonly destination: Coordinate | undefined;
}

export interface VehicleQuery {
  readonly time: number;
  readonly nextTime: number;
  readonly bounds: Bounds;
  readonly modes: readonly Mode[];
  /** Included whatever its position and mode. */
  readonly selectedId?: string;
}

/** Returns the running vehicles in `bounds`, those nearest its centre first. */
export function findVisibleVehicles(
  vehicles: readonly Vehicle[],
  { time, nextTime, bounds, modes, selectedId }: VehicleQuery
): VisibleVehicle[] {
  const centerLat = (bounds.south + bounds.north) / 2;
  const centerLon = (bounds.west + bounds.east) / 2;
  const candidates = [];

  for (const vehicle of vehicles) {
    const isSelected = vehicle.id === selectedId;
    if (!isSelected && !modes.includes(vehicle.line.mode)) continue;
    const position = estimatePosition(vehicle, time);
    if (!position) continue;
    const { coordinate } = position;
    if (!isSelected && !isInsideBounds(coordinate, bounds)) continue;

    const offset =
      (coordinate.lat - centerLat) ** 2 + (coordinate.lon - centerLon) ** 2;
    candidates.push({ vehicle, position, rank: isSelected ? -1 : offset });
  }

  return candidates
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_VEHICLE_MARKERS)
    .map(({ vehicle, position }) => ({
      vehicle,
      position,
      destination: estimatePosition(vehicle, nextTime)?.coordinate,
    }));
}
