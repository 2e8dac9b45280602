import type { ReactNode } from 'react';

import type { Camera, Coordinate, Insets, Point, Size } from './projection';

/** The appearance of the map below the lines and markers. */
export interface Basemap {
  readonly hasImagery: boolean;
  readonly isDark: boolean;
  readonly land: string;
  readonly water: string;
  readonly park: string;
  readonly road: string;
  readonly label: string;
}

export interface MapPolyline {
  readonly id: string;
  readonly coordinates: readonly Coordinate[];
  readonly color: string;
  readonly width: number;
  readonly zIndex: number;
  readonly isDotted?: boolean;
}

export interface MapMarker {
  readonly id: string;
  readonly coordinate: Coordinate;
  /** The position at the end of the current {@link MarkerAnimation}. */
  readonly destination?: Coordinate;
  readonly size: Size;
  /** The point of `content` on `coordinate`, as fractions of `size`. */
  readonly anchor: Point;
  readonly zIndex: number;
  readonly content: ReactNode;
  /** Changes whenever `content` looks different, which redraws the marker. */
  readonly contentKey: string;
  readonly accessibilityLabel: string;
}

/** A linear movement of each marker from `coordinate` to `destination`. */
export interface MarkerAnimation {
  /** A value of `performance.now()`. */
  readonly startMs: number;
  readonly durationMs: number;
  readonly frameIntervalMs: number;
}

/** The contract of the Google map on phones and of the preview's SVG map. */
export interface MapAdapterProps {
  /**
   * The initial camera. The map moves to each later object; gestures move it
   * freely in between.
   */
  readonly camera: Camera;
  /** Covered edges. The camera's centre is the centre of the remainder. */
  readonly padding: Insets;
  readonly basemap: Basemap;
  readonly polylines: readonly MapPolyline[];
  readonly markers: readonly MapMarker[];
  readonly markerAnimation?: MarkerAnimation;
  /** Called when the camera comes to rest. */
  readonly onCameraChange: (camera: Camera) => void;
  readonly onMarkerPress: (markerId: string) => void;
  /** Called for a press outside every marker. */
  readonly onPress: (coordinate: Coordinate) => void;
}

/** Reports whether two versions of a marker are drawn alike, for `memo`. */
export function areMarkersEqual(a: MapMarker, b: MapMarker): boolean {
  return (
    a.id === b.id &&
    a.contentKey === b.contentKey &&
    a.coordinate.lat === b.coordinate.lat &&
    a.coordinate.lon === b.coordinate.lon &&
    a.zIndex === b.zIndex &&
    a.accessibilityLabel === b.accessibilityLabel
  );
}
