import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/core/api/types';
import type { Insets } from '@/core/map/projection';

import { useTripPaths } from '../data/queries';
import { getJourneyStops, getLegCoordinates } from '../domain/journey-legs';
import { useMapAppearance } from './hooks/use-map-appearance';
import { useFittedViewport, usePadding } from './hooks/use-viewport';
import { MapCanvas } from './map-canvas';
import { buildLineMarkers } from './markers/line-marker';
import { useLocationMarkers } from './markers/use-location-markers';
import { useStopMarkers } from './markers/use-stop-markers';
import { buildRoutePolylines } from './polylines';

/** The origin and the destination. */
const EMPHASIZED_STOP_COUNT = 2;

interface Props {
  readonly journey: Journey;
  /** The edges that other views cover. */
  readonly padding?: Partial<Insets>;
  /** The leg to zoom to; by default, the map shows all legs. */
  readonly focusedLegIndex?: number;
}

/** A journey's legs and stops. It fills the free space of its parent. */
export function JourneyMap({
  journey,
  padding = {},
  focusedLegIndex,
}: Props): ReactElement {
  const appearance = useMapAppearance();
  const paths = useTripPaths(journey.legs.map(({ ride }) => ride)).data;
  const routes = useMemo(
    () =>
      journey.legs.map((leg, index) => ({
        id: `leg-${index}`,
        line: leg.ride?.line,
        coordinates: getLegCoordinates(leg, paths?.[index]),
      })),
    [journey, paths]
  );
  const viewport = useFittedViewport(
    routes
      .filter((_, index) => (focusedLegIndex ?? index) === index)
      .flatMap(({ coordinates }) => coordinates),
    usePadding(padding)
  );
  const stops = useMemo(() => getJourneyStops(journey), [journey]);
  const { zoom } = viewport.camera;
  const lineMarkers = useMemo(
    () => routes.flatMap((route) => buildLineMarkers(route, zoom)),
    [routes, zoom]
  );
  const markers = [
    ...useStopMarkers(stops, viewport, {
      emphasizedCount: EMPHASIZED_STOP_COUNT,
      labelKind: 'qualified',
      obstacles: lineMarkers,
    }),
    ...lineMarkers,
    ...useLocationMarkers(),
  ];

  return (
    <View testID="journey-map" style={styles.container}>
      <MapCanvas
        viewport={viewport}
        polylines={routes.flatMap((route) =>
          buildRoutePolylines(route, appearance)
        )}
        markers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
