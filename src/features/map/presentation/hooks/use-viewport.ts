import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Bounds } from '@/core/api/types';
import type { Camera, Coordinate, Insets, Size } from '@/core/map/projection';

import { fitCoordinates, getDrawnBounds } from '../../domain/viewport';

export interface Viewport {
  /** Where the app last sent the camera. */
  readonly target: Camera;
  /** Where the camera last came to rest. */
  readonly camera: Camera;
  readonly padding: Insets;
  /** The area to draw. */
  readonly bounds: Bounds;
  readonly onCameraChange: (camera: Camera) => void;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** @param getTarget - Returns the camera for a map of the given size. */
function useSizedViewport(
  getTarget: (size: Size) => Camera,
  padding: Insets
): Viewport {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const target = getTarget(size);
  const [camera, onCameraChange] = useState(target);
  const bounds = useMemo(
    () => getDrawnBounds(camera, size, padding),
    [camera, size, padding]
  );

  return {
    target,
    camera,
    padding,
    bounds,
    onCameraChange,
    onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
  };
}

export function useViewport(target: Camera, padding: Insets): Viewport {
  return useSizedViewport(() => target, padding);
}

/** Shows all of `coordinates`, and again whenever their extent changes. */
export function useFittedViewport(
  coordinates: readonly Coordinate[],
  padding: Insets
): Viewport {
  const viewport = useSizedViewport(
    (size) => fitCoordinates(coordinates, size, padding),
    padding
  );
  const {
    center: { lat, lon },
    zoom,
  } = viewport.target;
  const target = useMemo(
    () => ({ center: { lat, lon }, zoom }),
    [lat, lon, zoom]
  );
  return { ...viewport, target };
}

/** Returns insets that keep their identity while their values stay the same. */
export function usePadding({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
}: Partial<Insets>): Insets {
  return useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left]
  );
}
