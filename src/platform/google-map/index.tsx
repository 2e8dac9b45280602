import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, {
  type Camera as NativeCamera,
  type MapPressEvent,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapAdapterProps, MapMarker } from '@/core/map/map-view';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@/core/map/projection';
import { useMarkerAnimation } from '@/core/map/use-marker-animation';

import { GoogleMarker } from './_google-marker';
import { GooglePolyline } from './_google-polyline';
import { buildGoogleStyle } from './google-style';
import { fromLatLng, toLatLng } from './lat-lng';

function toNativeCamera({ center, zoom }: Camera): NativeCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** A marker that changes its index is removed from the native map and added again, which flickers. */
function sortById(markers: readonly MapMarker[]): MapMarker[] {
  return [...markers].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * The map on phones. Android crashes when it mounts without an API key: see
 * {@link hasGoogleMapsKey}.
 */
export function GoogleMap({
  camera,
  padding,
  basemap,
  polylines,
  markers,
  markerAnimation,
  onCameraChange,
  onMarkerPress,
  onPress,
}: MapAdapterProps): React.JSX.Element {
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const registry = useMarkerAnimation(markers, markerAnimation);
  const googleStyle = useMemo(() => buildGoogleStyle(basemap), [basemap]);

  useEffect(() => {
    if (!isReady) return;
    if (isMotionReduced) mapRef.current?.setCamera(toNativeCamera(camera));
    else mapRef.current?.animateCamera(toNativeCamera(camera));
  }, [camera, isReady, isMotionReduced]);

  function reportCamera(): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = camera.zoom }) =>
        onCameraChange({ center: fromLatLng(center), zoom }),
      // The call rejects when the map unmounts first; no camera is left then.
      () => undefined
    );
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      mapType={basemap.hasImagery ? 'satellite' : 'standard'}
      customMapStyle={googleStyle}
      userInterfaceStyle={basemap.isDark ? 'dark' : 'light'}
      loadingBackgroundColor={basemap.land}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Plate placement and bearings assume a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportCamera}
      onPress={handlePress}
    >
      {polylines.map(({ id, ...polyline }) => (
        <GooglePolyline key={id} {...polyline} />
      ))}
      {sortById(markers).map((marker) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          registry={registry}
          onPress={onMarkerPress}
        />
      ))}
    </NativeMapView>
  );
}
