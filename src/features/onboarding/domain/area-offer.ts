import type { AreaId } from '@/core/api/types';
import { isInsideBounds, type Position } from '@/core/geo/distance';
import { AREA_IDS, AREAS } from '@/features/settings/domain/areas';
import type { StopCatalog } from '@/features/stops/domain/stop-catalog';

const NEAREST_STOP_RADIUS_METERS = 10_000;

/**
 * Returns the area to offer to a user outside the current area. Bounds overlap,
 * so the nearest stop decides among those that contain `position`.
 */
export function findAreaToOffer(
  position: Position,
  currentAreaId: AreaId,
  catalog: StopCatalog
): AreaId | undefined {
  const candidates = AREA_IDS.filter((areaId) =>
    isInsideBounds(position, AREAS[areaId].bounds)
  );
  if (candidates.includes(currentAreaId)) return undefined;

  const nearestAreaId = catalog
    .findNearbyStops(position, NEAREST_STOP_RADIUS_METERS)
    .flatMap(({ stop }) => stop.areaIds)
    .find((areaId) => candidates.includes(areaId));
  return nearestAreaId ?? candidates[0];
}
