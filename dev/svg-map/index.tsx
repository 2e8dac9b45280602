import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { MapAdapterProps } from '@/core/map/map-view';
import {
  type Coordinate,
  type Point,
  projectCoordinate,
  type Size,
} from '@/core/map/projection';
import { useMarkerAnimation } from '@/core/map/use-marker-animation';
import { spacing, typography } from '@/core/theme';

import { SvgBasemap } from './_svg-basemap';
import { SvgMarker } from './_svg-marker';
import { SvgPolyline } from './_svg-polyline';
import { getPathTransform } from './svg-path';
import { useCamera } from './use-camera';
import { useMapGestures } from './use-map-gestures';

/** Stands in for the Google map in the browser preview and in tests. */
export function SvgMap(props: MapAdapterProps): ReactElement {
  const { padding, basemap, polylines, markers, markerAnimation } = props;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const registry = useMarkerAnimation(markers, markerAnimation);
  const centerX = size.width / 2;
  const centerY = size.height / 2;
  const controller = useCamera(props);
  const { camera } = controller;
  const gestureProps = useMapGestures({
    controller,
    center: { x: centerX, y: centerY },
    onPress: props.onPress,
  });

  const projectToScreen = useCallback(
    (coordinate: Coordinate): Point => {
      const origin = projectCoordinate(camera.center, camera.zoom);
      const { x, y } = projectCoordinate(coordinate, camera.zoom);
      return { x: x - origin.x + centerX, y: y - origin.y + centerY };
    },
    [camera, centerX, centerY]
  );
  const { transform, scale } = getPathTransform(projectToScreen, camera.zoom);

  return (
    <View
      testID="map"
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        { backgroundColor: basemap.land },
      ]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...gestureProps}
    >
      <Svg aria-hidden width="100%" height="100%">
        <G transform={transform}>
          <SvgBasemap basemap={basemap} scale={scale} />
          {[...polylines]
            .sort((a, b) => a.zIndex - b.zIndex)
            .map(({ id, ...polyline }) => (
              <SvgPolyline key={id} {...polyline} scale={scale} />
            ))}
        </G>
      </Svg>
      <Text
        style={[
          styles.notice,
          {
            color: basemap.label,
            backgroundColor: basemap.land,
            left: padding.left,
            bottom: padding.bottom,
          },
        ]}
      >
        Preview map
      </Text>
      {markers.map((marker) => (
        <SvgMarker
          key={marker.id}
          marker={marker}
          isAnimated={markerAnimation !== undefined}
          registry={registry}
          projectToScreen={projectToScreen}
          onPress={props.onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', zIndex: 0, userSelect: 'none' },
  notice: {
    ...typography.tab,
    position: 'absolute',
    zIndex: 100,
    pointerEvents: 'none',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    margin: spacing.sm,
    marginLeft: spacing.md,
  },
});
