import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/core/components';
import { projectCoordinate } from '@/core/map/projection';

import { locateOnPath, measurePath } from '../../domain/path';
import type { Route } from '../polylines';
import {
  type CanvasMarker,
  CENTER_ANCHOR,
  MARKER_Z_INDEXES,
} from './canvas-marker';

/** On a shorter ride, in points, the badge would cover the stops. */
const MIN_RIDE_LENGTH = 120;

/** Returns the badge in the middle of a ride, if it has room at `zoom`. */
export function buildLineMarkers(
  { id, line, coordinates }: Route,
  zoom: number
): CanvasMarker[] {
  const path = measurePath(coordinates);
  const middle = locateOnPath(path, (path.distances.at(-1) ?? 0) / 2);
  const [start] = coordinates;
  if (!line || !start || !middle) return [];

  const from = projectCoordinate(start, zoom);
  const to = projectCoordinate(middle.coordinate, zoom);
  if (Math.hypot(to.x - from.x, to.y - from.y) < MIN_RIDE_LENGTH / 2) return [];

  const marker = {
    id: `line:${id}`,
    coordinate: middle.coordinate,
    size: { width: 52, height: 30 },
    anchor: CENTER_ANCHOR,
    zIndex: MARKER_Z_INDEXES.compactVehicle,
    content: (
      <View style={styles.frame}>
        <LineBadge line={line} size="small" />
      </View>
    ),
    contentKey: line.id,
    accessibilityLabel: line.shortName,
  };
  return [marker];
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
