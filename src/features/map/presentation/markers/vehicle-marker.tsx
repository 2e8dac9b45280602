import type { TFunction } from 'i18next';

import { getVehicleColor, type MapAppearance } from '../../domain/appearance';
import type { VisibleVehicle } from '../../domain/visible-vehicles';
import {
  type CanvasMarker,
  CENTER_ANCHOR,
  MARKER_Z_INDEXES,
} from './canvas-marker';
import {
  COMPACT_VEHICLE_FRAME_SIZE,
  VEHICLE_FRAME_SIZE,
  VehicleGlyph,
  type VehicleGlyphProps,
} from './vehicle-glyph';

/** Each new bearing redraws the marker's bitmap, so bearings are rounded. */
const BEARING_STEP = 15;

interface Options {
  readonly appearance: MapAppearance;
  readonly t: TFunction<['map', 'common']>;
  readonly isCompact?: boolean;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
}

export function buildVehicleMarker(
  { vehicle: { id, line, headsign }, position, destination }: VisibleVehicle,
  { appearance, t, isCompact, isSelected, onPress }: Options
): CanvasMarker {
  const glyph: VehicleGlyphProps = {
    variant: isCompact ? 'compact' : appearance.vehicleStyle,
    name: line.shortName,
    mode: line.mode,
    color: getVehicleColor(line, position.delaySec, appearance.mapColors),
    bearing: Math.round(position.bearing / BEARING_STEP) * BEARING_STEP,
    isSelected,
  };
  const frameSize = isCompact ? COMPACT_VEHICLE_FRAME_SIZE : VEHICLE_FRAME_SIZE;
  const layer = isCompact ? 'compactVehicle' : 'vehicle';

  return {
    id: `vehicle:${id}`,
    coordinate: position.coordinate,
    destination,
    size: { width: frameSize, height: frameSize },
    anchor: CENTER_ANCHOR,
    zIndex: MARKER_Z_INDEXES[isSelected ? 'selection' : layer],
    content: <VehicleGlyph {...glyph} />,
    contentKey: Object.values(glyph).join(),
    accessibilityLabel: t('markers.vehicle', {
      mode: t(`common:modes.${line.mode}`),
      line: line.shortName,
      headsign,
    }),
    onPress,
  };
}
