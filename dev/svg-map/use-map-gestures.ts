import { type Ref, useRef } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import type { Coordinate, Point } from '@/core/map/projection';

import type { CameraController } from './use-camera';

const PRESS_TOLERANCE = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

interface Options {
  readonly controller: CameraController;
  /** The camera's centre within the view. */
  readonly center: Point;
  readonly onPress: (coordinate: Coordinate) => void;
}

interface TouchState extends Point {
  /** The distance between two fingers; 0 for one. */
  readonly span: number;
}

type GestureProps = ViewProps & {
  readonly ref: Ref<React.ComponentRef<typeof View>>;
  readonly onWheel: (event: WheelEvent) => void;
};

function readTouches({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns the props that make a view pan, pinch, scroll to zoom and press. */
export function useMapGestures({
  controller,
  center,
  onPress,
}: Options): GestureProps {
  const viewRef = useRef<React.ComponentRef<typeof View>>(null);
  const lastTouchRef = useRef<TouchState>({ x: 0, y: 0, span: 0 });
  const isDraggingRef = useRef(false);

  function toCenterOffset(pagePoint: Point): Point {
    const view = viewRef.current?.getBoundingClientRect();
    return {
      x: pagePoint.x - (view?.left ?? 0) - center.x,
      y: pagePoint.y - (view?.top ?? 0) - center.y,
    };
  }

  function storeTouches(event: GestureResponderEvent): void {
    lastTouchRef.current = readTouches(event);
  }

  function detectDrag(event: GestureResponderEvent): boolean {
    const { x, y, span } = readTouches(event);
    const last = lastTouchRef.current;
    isDraggingRef.current ||=
      span > 0 || Math.hypot(x - last.x, y - last.y) > PRESS_TOLERANCE;
    return isDraggingRef.current;
  }

  return {
    ref: viewRef,
    onStartShouldSetResponderCapture: (event) => {
      isDraggingRef.current = false;
      storeTouches(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    // A drag that starts on a marker also pans.
    onMoveShouldSetResponderCapture: detectDrag,
    onResponderStart: storeTouches,
    onResponderEnd: storeTouches,
    onResponderMove: (event) => {
      if (!detectDrag(event)) return;
      const [last, next] = [lastTouchRef.current, readTouches(event)];
      const zoomDelta =
        last.span > 0 && next.span > 0 ? Math.log2(next.span / last.span) : 0;
      controller.moveCamera(
        toCenterOffset(last),
        toCenterOffset(next),
        zoomDelta
      );
      lastTouchRef.current = next;
    },
    onResponderRelease: (event) => {
      if (isDraggingRef.current) return;
      onPress(controller.getCoordinate(toCenterOffset(readTouches(event))));
    },
    onWheel: ({ pageX, pageY, deltaY }) => {
      const pivot = toCenterOffset({ x: pageX, y: pageY });
      controller.moveCamera(pivot, pivot, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    },
  };
}
