import { useEffect, useState } from 'react';

import type { MapMarker, MarkerAnimation } from './map-view';
import { type Coordinate, interpolateCoordinate } from './projection';

/** The function that moves each mounted marker without a render, by ID. */
export type MarkerRegistry = Map<string, (coordinate: Coordinate) => void>;

/**
 * Runs `animation` on one timer for all `markers`. Each marker component adds
 * itself to the returned registry while it is mounted.
 */
export function useMarkerAnimation(
  markers: readonly MapMarker[],
  animation: MarkerAnimation | undefined
): MarkerRegistry {
  const [registry] = useState<MarkerRegistry>(() => new Map());

  useEffect(() => {
    if (!animation) return;
    const { startMs, durationMs, frameIntervalMs } = animation;

    function drawFrame(): void {
      const fraction = Math.min((performance.now() - startMs) / durationMs, 1);
      for (const { id, coordinate, destination } of markers) {
        if (!destination) continue;
        registry.get(id)?.(
          interpolateCoordinate(coordinate, destination, fraction)
        );
      }
      if (fraction === 1) clearInterval(timer);
    }

    const timer = setInterval(drawFrame, frameIntervalMs);
    drawFrame();
    return () => clearInterval(timer);
  }, [markers, animation, registry]);

  return registry;
}
