import type { MapMarker } from '@/core/map/map-view';

export interface CanvasMarker extends MapMarker {
  readonly onPress?: () => void;
}

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 } as const;

export const MARKER_Z_INDEXES = {
  stopDot: 1,
  compactVehicle: 2,
  stopPlate: 3,
  location: 4,
  vehicle: 5,
  selection: 6,
} as const;

/** Small enough to fit inside a marker's bitmap. */
export const MARKER_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.3)';
