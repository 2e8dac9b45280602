import { memo, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapPolyline } from '@/core/map/map-view';

import { toLatLng } from './lat-lng';

/** Pixels on Android, metres on iOS. */
const DASH_PATTERN = [12, 12];

export const GooglePolyline = memo(function GooglePolyline({
  coordinates,
  color,
  width,
  zIndex,
  isDotted,
}: Omit<MapPolyline, 'id'>): React.JSX.Element {
  const latLngs = useMemo(() => coordinates.map(toLatLng), [coordinates]);

  return (
    <Polyline
      coordinates={latLngs}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? DASH_PATTERN : undefined}
    />
  );
});
