import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapAdapterProps } from '@/core/map/map-view';
import {
  type Camera,
  clampZoom,
  type Coordinate,
  interpolateCoordinate,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '@/core/map/projection';

const ANIMATION_MS = 400;
const IDLE_DELAY_MS = 120;

/** The camera and all points are relative to the centre of the view. */
export interface CameraController {
  readonly camera: Camera;
  /** Zooms by `zoomDelta` and moves what is under `from` to `to`. */
  readonly moveCamera: (from: Point, to: Point, zoomDelta: number) => void;
  readonly getCoordinate: (point: Point) => Coordinate;
}

function getCoordinateAt({ center, zoom }: Camera, offset: Point): Coordinate {
  const { x, y } = projectCoordinate(center, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}

function shiftCamera(camera: Camera, x: number, y: number): Camera {
  return { center: getCoordinateAt(camera, { x, y }), zoom: camera.zoom };
}

/**
 * Holds the camera, animates it to each new `camera` prop and reports when it
 * is idle. A change of `padding` leaves the picture where it is.
 */
export function useCamera({
  camera: target,
  padding,
  onCameraChange,
}: MapAdapterProps): CameraController {
  const offsetX = (padding.left - padding.right) / 2;
  const offsetY = (padding.top - padding.bottom) / 2;
  const end = shiftCamera(target, -offsetX, -offsetY);
  const [camera, setCamera] = useState(end);
  const frameRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const reportIdle = useEffectEvent(() =>
    onCameraChange(shiftCamera(camera, offsetX, offsetY))
  );
  const getEndpoints = useEffectEvent(() => ({ from: camera, to: end }));

  useEffect(() => {
    const timer = setTimeout(() => reportIdle(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  useEffect(() => {
    const { from, to } = getEndpoints();
    if (from === to) return;
    const startMs = performance.now();

    function drawFrame(): void {
      const progress = isMotionReduced
        ? 1
        : Math.min((performance.now() - startMs) / ANIMATION_MS, 1);
      const fraction = 1 - (1 - progress) ** 3;
      setCamera({
        center: interpolateCoordinate(from.center, to.center, fraction),
        zoom: from.zoom + (to.zoom - from.zoom) * fraction,
      });
      if (progress < 1) frameRef.current = requestAnimationFrame(drawFrame);
    }

    frameRef.current = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameRef.current);
  }, [target, isMotionReduced]);

  function moveCamera(from: Point, to: Point, zoomDelta: number): void {
    cancelAnimationFrame(frameRef.current);
    setCamera((current) => {
      const zoom = clampZoom(current.zoom + zoomDelta);
      const pivot = { center: getCoordinateAt(current, from), zoom };
      return { center: getCoordinateAt(pivot, { x: -to.x, y: -to.y }), zoom };
    });
  }

  return {
    camera,
    moveCamera,
    getCoordinate: (point) => getCoordinateAt(camera, point),
  };
}
