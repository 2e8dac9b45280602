import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapPolyline, MarkerAnimation } from '@/core/map/map-view';
import type { Coordinate } from '@/core/map/projection';

import { findPressedItem } from '../domain/viewport';
import { useMapAppearance } from './hooks/use-map-appearance';
import type { Viewport } from './hooks/use-viewport';
import { useMapServices } from './map-services';
import { MapUnavailable } from './map-unavailable';
import type { CanvasMarker } from './markers/canvas-marker';

interface Props {
  readonly viewport: Viewport;
  readonly polylines: readonly MapPolyline[];
  readonly markers: readonly CanvasMarker[];
  readonly markerAnimation?: MarkerAnimation;
  /** Called for a press that is near no pressable marker. */
  readonly onBackgroundPress?: () => void;
}

/** Fills its parent with the platform's map in the user's style. */
export function MapCanvas({
  viewport,
  polylines,
  markers,
  markerAnimation,
  onBackgroundPress,
}: Props): ReactElement {
  const { MapView } = useMapServices();
  const { basemap } = useMapAppearance();
  const markersRef = useRef(markers);

  useLayoutEffect(() => {
    markersRef.current = markers;
  }, [markers]);

  // A stable handler lets unchanged markers skip rendering.
  const handleMarkerPress = useCallback((markerId: string) => {
    markersRef.current.find(({ id }) => id === markerId)?.onPress?.();
  }, []);

  // Stop dots are smaller than a finger, so a near miss counts.
  function handlePress(coordinate: Coordinate): void {
    const pressableMarkers = markers.filter(({ onPress }) => onPress);
    const marker = findPressedItem(
      pressableMarkers,
      coordinate,
      viewport.camera.zoom
    );
    (marker?.onPress ?? onBackgroundPress)?.();
  }

  if (!MapView) return <MapUnavailable bottomInset={viewport.padding.bottom} />;
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: basemap.land }]}
      onLayout={viewport.onLayout}
    >
      <MapView
        camera={viewport.target}
        padding={viewport.padding}
        basemap={basemap}
        polylines={polylines}
        markers={markers}
        markerAnimation={markerAnimation}
        onCameraChange={viewport.onCameraChange}
        onMarkerPress={handleMarkerPress}
        onPress={handlePress}
      />
    </View>
  );
}
