import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Line, Mode } from '@/core/api/types';
import {
  getReadableTextColor,
  opacities,
  radii,
  spacing,
  useFontScale,
} from '@/core/theme';

import { Text } from './text';

const SIZES = {
  small: { minWidth: 34, height: 22, fontSize: 12 },
  medium: { minWidth: 46, height: 28, fontSize: 14 },
  large: { minWidth: 46, height: 36, fontSize: 15 },
} as const;

const TRAIN_CORNER_RADIUS = 4;
const SHORT_LABEL_LENGTH = 4;
const LONG_LABEL_SCALE = 0.8;

/** Returns the corner radius that marks a mode: trains square, buses and S-Bahn pills. */
export function getBadgeRadius(mode: Mode, height: number): number {
  switch (mode) {
    case 'regional_rail':
    case 'long_distance_rail':
      return TRAIN_CORNER_RADIUS;
    case 'bus':
    case 'coach':
    case 'suburban_rail':
      return height / 2;
    default:
      return radii.badge;
  }
}

/** Stacks "ICE 1558" on two lines, so that badges keep one width down a list. */
function splitLabel(label: string): string[] {
  const words = label.split(' ');
  return words.length === 2 && label.length > SHORT_LABEL_LENGTH + 1
    ? words
    : [label];
}

interface Props {
  readonly line: Pick<Line, 'shortName' | 'mode' | 'color'>;
  /** Replaces the line's name, as a train number does. */
  readonly label?: string;
  readonly size?: keyof typeof SIZES;
  readonly dimmed?: boolean;
}

export function LineBadge({
  line,
  label = line.shortName,
  size = 'medium',
  dimmed,
}: Props): ReactElement {
  const scale = useFontScale();
  const height = SIZES[size].height * scale;
  const textLines = splitLabel(label);
  const isNarrow = textLines.length > 1 || label.length > SHORT_LABEL_LENGTH;
  const fontSize =
    SIZES[size].fontSize * scale * (isNarrow ? LONG_LABEL_SCALE : 1);
  const lineHeight = textLines.length > 1 ? fontSize * 1.1 : height;
  return (
    <View
      style={[
        styles.badge,
        { height, minWidth: SIZES[size].minWidth * scale },
        dimmed && styles.dimmed,
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Rect
            width="100%"
            height="100%"
            rx={getBadgeRadius(line.mode, height)}
            fill={line.color}
          />
        </Svg>
      </View>
      <Text
        weight="bold"
        centered
        numberOfLines={textLines.length}
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight,
          color: getReadableTextColor(line.color),
        }}
      >
        {textLines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 120,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  dimmed: { opacity: opacities.disabled },
});
