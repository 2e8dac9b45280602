import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker as NativeMarker, Marker } from 'react-native-maps';

import { areMarkersEqual, type MapMarker } from '@/core/map/map-view';
import type { MarkerRegistry } from '@/core/map/use-marker-animation';

import { toLatLng } from './lat-lng';

interface GoogleMarkerProps {
  readonly marker: MapMarker;
  readonly registry: MarkerRegistry;
  readonly onPress: (markerId: string) => void;
}

/**
 * Google draws a marker as a bitmap of its content. Tracking view changes
 * rasterizes it on every frame, so it is redrawn on request instead.
 */
export const GoogleMarker = memo(
  function GoogleMarker({
    marker,
    registry,
    onPress,
  }: GoogleMarkerProps): React.JSX.Element {
    const { id, contentKey } = marker;
    const markerRef = useRef<NativeMarker>(null);

    useEffect(() => {
      registry.set(id, (coordinate) =>
        markerRef.current?.setCoordinates(toLatLng(coordinate))
      );
      return () => void registry.delete(id);
    }, [id, registry]);

    useEffect(() => {
      // The native views receive the new content after this effect runs.
      const frame = requestAnimationFrame(() => markerRef.current?.redraw());
      return () => cancelAnimationFrame(frame);
    }, [contentKey]);

    return (
      <Marker
        ref={markerRef}
        identifier={id}
        coordinate={toLatLng(marker.coordinate)}
        anchor={marker.anchor}
        zIndex={marker.zIndex}
        accessibilityLabel={marker.accessibilityLabel}
        tracksViewChanges={false}
        stopPropagation
        onPress={() => onPress(id)}
      >
        <View collapsable={false} style={marker.size}>
          {marker.content}
        </View>
      </Marker>
    );
  },
  (previous, next) =>
    previous.onPress === next.onPress &&
    areMarkersEqual(previous.marker, next.marker)
);
