import { memo, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { areMarkersEqual, type MapMarker } from '@/core/map/map-view';
import type { Coordinate, Point } from '@/core/map/projection';
import type { MarkerRegistry } from '@/core/map/use-marker-animation';

interface MarkerButtonProps {
  readonly marker: MapMarker;
  readonly onPress: (markerId: string) => void;
}

interface Props extends MarkerButtonProps {
  readonly isAnimated: boolean;
  readonly registry: MarkerRegistry;
  readonly projectToScreen: (coordinate: Coordinate) => Point;
}

/** Renders as rarely as the phone's marker, so a stale `contentKey` shows. */
const MarkerButton = memo(
  function MarkerButton({ marker, onPress }: MarkerButtonProps): ReactElement {
    return (
      <Touchable
        testID={marker.id}
        aria-label={marker.accessibilityLabel}
        style={marker.size}
        onPress={() => onPress(marker.id)}
      >
        {marker.content}
      </Touchable>
    );
  },
  (previous, next) =>
    previous.onPress === next.onPress &&
    areMarkersEqual(previous.marker, next.marker)
);

export function SvgMarker({
  marker,
  isAnimated,
  registry,
  projectToScreen,
  onPress,
}: Props): ReactElement {
  const { id, coordinate, destination, size, anchor, zIndex } = marker;
  const [frameCoordinate, setFrameCoordinate] = useState(coordinate);
  const { x, y } = projectToScreen(
    isAnimated && destination ? frameCoordinate : coordinate
  );

  useEffect(() => {
    registry.set(id, setFrameCoordinate);
    return () => void registry.delete(id);
  }, [id, registry]);

  const transform = [
    { translateX: x - size.width * anchor.x },
    { translateY: y - size.height * anchor.y },
  ];
  return (
    <View style={{ position: 'absolute', left: 0, top: 0, zIndex, transform }}>
      <MarkerButton marker={marker} onPress={onPress} />
    </View>
  );
}
