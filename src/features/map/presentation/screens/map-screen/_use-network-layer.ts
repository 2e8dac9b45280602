import { useMemo } from 'react';

import type { AreaId, Mode, Schemas, Stop } from '@/core/api/types';
import type { MapPolyline } from '@/core/map/map-view';

import { useTripPaths } from '../../../data/queries';
import { getDetailLevel } from '../../../domain/detail-level';
import {
  buildLineShapes,
  findVisibleShapes,
} from '../../../domain/line-shapes';
import { decodePolyline } from '../../../domain/path';
import {
  findStopsInBounds,
  findStopsOfPlatforms,
} from '../../../domain/stop-tree';
import type { Vehicle } from '../../../domain/vehicle';
import { useMapAppearance } from '../../hooks/use-map-appearance';
import { useStopTree } from '../../hooks/use-stop-tree';
import type { Viewport } from '../../hooks/use-viewport';
import type { CanvasMarker } from '../../markers/canvas-marker';
import { useStopMarkers } from '../../markers/use-stop-markers';
import { buildNetworkPolylines, buildRoutePolylines } from '../../polylines';

interface Options {
  readonly areaId: AreaId;
  readonly network: Schemas['Network'] | undefined;
  readonly viewport: Viewport;
  readonly modes: readonly Mode[];
  readonly selectedVehicle: Vehicle | undefined;
  readonly searchedStop: Stop | undefined;
}

export function useLinePolylines({
  network,
  viewport: { bounds, camera },
  modes,
  selectedVehicle,
}: Options): MapPolyline[] {
  const appearance = useMapAppearance();
  const { lineWidth } = getDetailLevel(camera.zoom);
  const shapes = useMemo(
    () => (network ? buildLineShapes(network) : []),
    [network]
  );
  const tripPath = useTripPaths([selectedVehicle]).data?.[0];

  return useMemo(() => {
    const polylines = buildNetworkPolylines(
      findVisibleShapes(shapes, bounds, modes),
      {
        appearance,
        lineWidth,
        isFaded: selectedVehicle !== undefined,
      }
    );
    if (!selectedVehicle) return polylines;

    // Until the whole path arrives, the vehicle's next stops stand for it.
    const coordinates = tripPath
      ? decodePolyline(tripPath.polyline)
      : selectedVehicle.path.coordinates;
    const route = {
      id: 'selected-trip',
      line: selectedVehicle.line,
      coordinates,
    };
    return [...polylines, ...buildRoutePolylines(route, appearance)];
  }, [shapes, bounds, modes, appearance, lineWidth, selectedVehicle, tripPath]);
}

/** The stops of the selected trip, or else of the area's lines and all trains. */
export function useNetworkStopMarkers({
  areaId,
  viewport,
  modes,
  selectedVehicle,
  searchedStop,
}: Options): CanvasMarker[] {
  const stopTree = useStopTree();
  const tripPath = useTripPaths([selectedVehicle]).data?.[0];
  const { bounds } = viewport;

  const stops = useMemo(() => {
    if (selectedVehicle && tripPath) {
      const coordinates = decodePolyline(tripPath.polyline);
      const platforms = tripPath.stopPointIndexes.flatMap(
        (index) => coordinates[index] ?? []
      );
      return findStopsOfPlatforms(
        stopTree,
        platforms,
        selectedVehicle.line.mode
      );
    }
    const areaStops = findStopsInBounds(
      stopTree,
      bounds,
      (stop) =>
        (stop.isRailStation || stop.areaIds.includes(areaId)) &&
        stop.modes.some((mode) => modes.includes(mode))
    );
    return searchedStop ? [searchedStop, ...areaStops] : areaStops;
  }, [
    stopTree,
    bounds,
    areaId,
    modes,
    searchedStop,
    selectedVehicle,
    tripPath,
  ]);

  return useStopMarkers(stops, viewport, {
    emphasizedCount: searchedStop ? 1 : 0,
  });
}
