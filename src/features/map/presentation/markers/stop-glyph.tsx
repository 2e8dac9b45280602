import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapMarker } from '@/core/map/map-view';
import { type Colors, radii, spacing, typography } from '@/core/theme';

import {
  getPlateOffset,
  type Plate,
  PLATE_PADDING,
  STOP_DOT_SIZE,
} from '../../domain/stop-layout';
import { MARKER_SHADOW } from './canvas-marker';

/** Room for the plate's shadow. */
const FRAME_MARGIN = spacing.xs;

/** Returns the smallest frame around a stop's dot and plate, anchored at the dot. */
export function getStopFrame(
  plate: Plate | null
): Pick<MapMarker, 'size' | 'anchor'> {
  const dotSide = STOP_DOT_SIZE / 2 + FRAME_MARGIN;
  const plateSide = plate
    ? Math.abs(getPlateOffset(plate)) + plate.height / 2 + FRAME_MARGIN
    : dotSide;
  const height = dotSide + plateSide;
  return {
    size: { width: (plate?.width ?? STOP_DOT_SIZE) + 2 * FRAME_MARGIN, height },
    anchor: {
      x: 0.5,
      y: (plate?.side === 'top' ? plateSide : dotSide) / height,
    },
  };
}

interface Props {
  readonly plate: Plate | null;
  readonly fontScale: number;
  readonly isEmphasized: boolean;
  /** The palette that suits the basemap, which can differ from the theme's. */
  readonly colors: Colors;
}

export function StopGlyph({
  plate,
  fontScale,
  isEmphasized,
  colors,
}: Props): ReactElement {
  const [backgroundColor, color] = isEmphasized
    ? [colors.text, colors.surface]
    : [colors.surface, colors.text];
  const fontSize = typography.pill.fontSize * fontScale;

  return (
    <View style={[styles.frame, plate?.side === 'top' && styles.reversed]}>
      <View style={[styles.dot, { backgroundColor, borderColor: color }]} />
      {plate && (
        <View testID="stop-plate" style={[styles.plate, { backgroundColor }]}>
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            style={[
              typography.pill,
              { color, fontSize, lineHeight: plate.height },
            ]}
          >
            {plate.label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: FRAME_MARGIN,
  },
  reversed: { flexDirection: 'column-reverse' },
  dot: {
    width: STOP_DOT_SIZE,
    height: STOP_DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: PLATE_PADDING,
    borderRadius: 6,
    boxShadow: MARKER_SHADOW,
  },
});
