import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Point, Size } from '@/core/map/projection';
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
const PLATE_ALIGNMENTS = {
  top: 'center',
  bottom: 'center',
  right: 'flex-start',
  left: 'flex-end',
} as const;

export interface StopFrame extends Size {
  /** The centre of the dot within the frame. */
  readonly dot: Point;
}

/** Returns the smallest frame around a stop's dot and plate. */
export function getStopFrame(plate: Plate | null): StopFrame {
  const radius = STOP_DOT_SIZE / 2;
  const offset = plate ? getPlateOffset(plate) : { x: 0, y: 0 };
  const halfWidth = (plate?.width ?? 0) / 2;
  const halfHeight = (plate?.height ?? 0) / 2;
  const dot = {
    x: Math.max(radius, halfWidth - offset.x) + FRAME_MARGIN,
    y: Math.max(radius, halfHeight - offset.y) + FRAME_MARGIN,
  };
  return {
    dot,
    width: dot.x + Math.max(radius, halfWidth + offset.x) + FRAME_MARGIN,
    height: dot.y + Math.max(radius, halfHeight + offset.y) + FRAME_MARGIN,
  };
}

interface Props {
  readonly name: string;
  readonly plate: Plate | null;
  readonly fontScale: number;
  readonly isEmphasized: boolean;
  /** The palette that suits the basemap, which can differ from the theme's. */
  readonly colors: Colors;
}

export function StopGlyph({
  name,
  plate,
  fontScale,
  isEmphasized,
  colors,
}: Props): ReactElement {
  const { dot } = getStopFrame(plate);
  const offset = plate && getPlateOffset(plate);
  const [background, foreground] = isEmphasized
    ? [colors.text, colors.surface]
    : [colors.surface, colors.text];

  return (
    <>
      <View
        style={[
          styles.dot,
          {
            left: dot.x - STOP_DOT_SIZE / 2,
            top: dot.y - STOP_DOT_SIZE / 2,
            backgroundColor: background,
            borderColor: foreground,
          },
        ]}
      />
      {plate && offset && (
        <View
          style={{
            position: 'absolute',
            left: dot.x + offset.x - plate.width / 2,
            top: dot.y + offset.y - plate.height / 2,
            width: plate.width,
            alignItems: PLATE_ALIGNMENTS[plate.side],
          }}
        >
          <View
            testID="stop-plate"
            style={[styles.plate, { backgroundColor: background }]}
          >
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                typography.pill,
                {
                  color: foreground,
                  fontSize: typography.pill.fontSize * fontScale,
                  lineHeight: plate.height,
                },
              ]}
            >
              {name}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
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
