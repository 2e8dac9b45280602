import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Mode } from '@/core/api/types';
import { getBadgeRadius } from '@/core/components';
import { fonts, getReadableTextColor, palettes, radii } from '@/core/theme';

import type { VehicleStyle } from '../../domain/appearance';
import { ICONS_BY_MODE } from '../mode-icons';
import { MARKER_SHADOW } from './canvas-marker';

export const VEHICLE_FRAME_SIZE = 52;
export const COMPACT_VEHICLE_FRAME_SIZE = 22;

const OUTLINE_COLOR = palettes.light.surface;
const BADGE_HEIGHT = 22;
const ARROW_PATH = 'M12 2 20.5 21 12 16.8 3.5 21Z';

export interface VehicleGlyphProps {
  /** `compact` is a small marker without the line's name. */
  readonly variant: VehicleStyle | 'compact';
  readonly name: string;
  readonly mode: Mode;
  readonly color: string;
  readonly bearing: number;
  readonly isSelected?: boolean;
}

/** A disc whose one square corner points along the bearing. */
function Pointer({
  color,
  bearing,
  size,
}: VehicleGlyphProps & { readonly size: number }): ReactElement {
  const radius = size / 2;
  return (
    <View
      style={[
        styles.shape,
        {
          position: 'absolute',
          width: size,
          height: size,
          borderWidth: size < COMPACT_VEHICLE_FRAME_SIZE ? 1.5 : 2,
          borderRadius: radius,
          borderTopLeftRadius: 2,
          backgroundColor: color,
          transform: [{ rotate: `${bearing + 45}deg` }],
        },
      ]}
    />
  );
}

function Arrow({
  color,
  bearing,
  size,
}: Pick<VehicleGlyphProps, 'color' | 'bearing'> & {
  readonly size: number;
}): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ARROW_PATH}
          fill={color}
          stroke={size > BADGE_HEIGHT ? OUTLINE_COLOR : 'none'}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function LineName({
  name,
  color,
  fontSize,
}: VehicleGlyphProps & { readonly fontSize: number }): ReactElement {
  return (
    <Text
      numberOfLines={name.split('\n').length}
      allowFontScaling={false}
      style={[
        styles.name,
        {
          fontSize,
          lineHeight: fontSize * 1.15,
          color: getReadableTextColor(color),
        },
      ]}
    >
      {name}
    </Text>
  );
}

/** The line's name at the lower edge of the frame. */
function Caption(props: VehicleGlyphProps): ReactElement {
  return (
    <View
      style={[styles.shape, styles.caption, { backgroundColor: props.color }]}
    >
      <LineName {...props} fontSize={9.5} />
    </View>
  );
}

function getDiscFontSize(name: string): number {
  if (name.length <= 2) return 13;
  return name.length <= 4 ? 10.5 : 9;
}

function VehicleSymbol(props: VehicleGlyphProps): ReactElement {
  const { variant, name, mode, color, bearing } = props;
  const foreground = getReadableTextColor(color);
  const ModeIcon = ICONS_BY_MODE[mode];
  const isLongName = name.length > 3;

  switch (variant) {
    case 'compact':
      return <Pointer {...props} size={13} />;
    case 'standard':
      return (
        <>
          <Pointer {...props} size={isLongName ? 35 : 30} />
          <View style={styles.discName}>
            <LineName
              {...props}
              name={name.length > 4 ? name.replace(' ', '\n') : name}
              fontSize={getDiscFontSize(name)}
            />
          </View>
        </>
      );
    case 'badge':
      return (
        <View
          style={[
            styles.shape,
            styles.badge,
            {
              backgroundColor: color,
              borderRadius: getBadgeRadius(mode, BADGE_HEIGHT),
            },
          ]}
        >
          <LineName {...props} fontSize={isLongName ? 10 : 12} />
          <Arrow color={foreground} bearing={bearing} size={11} />
        </View>
      );
    case 'icon':
      return (
        <>
          <Pointer {...props} size={30} />
          <View>
            <ModeIcon size={16} color={foreground} />
          </View>
          <Caption {...props} />
        </>
      );
    case 'arrow':
      return (
        <>
          <Arrow color={color} bearing={bearing} size={28} />
          <Caption {...props} />
        </>
      );
  }
}

/** A vehicle in the centre of its parent. */
export function VehicleGlyph(props: VehicleGlyphProps): ReactElement {
  return (
    <View
      style={[
        styles.frame,
        props.isSelected && [
          styles.halo,
          { backgroundColor: `${props.color}59`, borderColor: props.color },
        ],
      ]}
    >
      <VehicleSymbol {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.full, borderWidth: 1.5 },
  shape: { borderColor: OUTLINE_COLOR, boxShadow: MARKER_SHADOW },
  name: {
    flexShrink: 1,
    fontFamily: fonts.bold,
    letterSpacing: -0.2,
    textAlign: 'center',
  },
  discName: { maxWidth: 31 },
  badge: {
    height: BADGE_HEIGHT,
    maxWidth: VEHICLE_FRAME_SIZE - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 4,
    borderWidth: 1.5,
  },
  caption: {
    position: 'absolute',
    bottom: 1,
    maxWidth: VEHICLE_FRAME_SIZE - 4,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 5,
  },
});
