import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '@/core/api/types';
import type { MapPolyline } from '@/core/map/map-view';
import type { Insets } from '@/core/map/projection';

import { locateOnPath } from '../../../domain/path';
import { findStopsOfPlatforms } from '../../../domain/stop-tree';
import type { Vehicle } from '../../../domain/vehicle';
import { findVisibleVehicles } from '../../../domain/visible-vehicles';
import { useMapAppearance } from '../../hooks/use-map-appearance';
import { useStopTree } from '../../hooks/use-stop-tree';
import { useFittedViewport, type Viewport } from '../../hooks/use-viewport';
import { MapCanvas } from '../../map-canvas';
import type { CanvasMarker } from '../../markers/canvas-marker';
import { useStopMarkers } from '../../markers/use-stop-markers';
import { buildVehicleMarker } from '../../markers/vehicle-marker';
import { buildRoutePolylines } from '../../polylines';
import type { PlaybackStore } from './_playback-store';
import { usePlayback } from './_use-playback';

/** The ends of the line's longest path. */
const TERMINUS_COUNT = 2;

interface PlaybackProps {
  readonly store: PlaybackStore;
  readonly line: Line;
  readonly vehicles: readonly Vehicle[];
  readonly startTime: number;
}

interface AnimatedCanvasProps extends PlaybackProps {
  readonly viewport: Viewport;
  readonly polylines: readonly MapPolyline[];
  readonly stopMarkers: readonly CanvasMarker[];
}

/** The part of the map that renders on each tick. */
function AnimatedCanvas({
  store,
  line,
  vehicles,
  startTime,
  viewport,
  polylines,
  stopMarkers,
}: AnimatedCanvasProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const appearance = useMapAppearance();
  const { positionMs, nextPositionMs, animation } = usePlayback(store);
  const vehicleMarkers = findVisibleVehicles(vehicles, {
    time: startTime + positionMs,
    nextTime: startTime + nextPositionMs,
    bounds: viewport.bounds,
    modes: [line.mode],
  }).map((visible) => buildVehicleMarker(visible, { appearance, t }));

  return (
    <MapCanvas
      viewport={viewport}
      polylines={polylines}
      markers={[...stopMarkers, ...vehicleMarkers]}
      markerAnimation={animation}
    />
  );
}

/** One line's routes, stops and scheduled vehicles. */
export function TimeLapseMap({
  padding,
  ...props
}: PlaybackProps & { readonly padding: Insets }): ReactElement {
  const { line, vehicles } = props;
  const appearance = useMapAppearance();
  const stopTree = useStopTree();
  const oneVehiclePerPath = useMemo(
    () =>
      [
        ...new Map(vehicles.map((vehicle) => [vehicle.path, vehicle])).values(),
      ].sort((a, b) => b.calls.length - a.calls.length),
    [vehicles]
  );
  const viewport = useFittedViewport(
    oneVehiclePerPath.flatMap(({ path }) => path.coordinates),
    padding
  );
  const stops = useMemo(
    () =>
      oneVehiclePerPath.flatMap(({ path, stopDistances }) => {
        const platforms = stopDistances.flatMap(
          (distance) => locateOnPath(path, distance)?.coordinate ?? []
        );
        return findStopsOfPlatforms(stopTree, platforms, line.mode);
      }),
    [oneVehiclePerPath, stopTree, line.mode]
  );
  const polylines = oneVehiclePerPath.flatMap(({ id, path }) =>
    buildRoutePolylines({ id, line, coordinates: path.coordinates }, appearance)
  );

  return (
    <AnimatedCanvas
      {...props}
      viewport={viewport}
      polylines={polylines}
      stopMarkers={useStopMarkers(stops, viewport, {
        emphasizedCount: TERMINUS_COUNT,
        labelKind: 'qualified',
      })}
    />
  );
}
