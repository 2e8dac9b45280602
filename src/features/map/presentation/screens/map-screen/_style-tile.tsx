import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { Line } from '@/core/api/types';
import { Text, Touchable } from '@/core/components';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  spacing,
  useColorSchemeName,
} from '@/core/theme';
import { PlusMark } from '@/features/plus';

import {
  getBasemap,
  getLineColor,
  getVehicleColor,
  type MapAppearance,
} from '../../../domain/appearance';
import { VEHICLE_FRAME_SIZE, VehicleGlyph } from '../../markers/vehicle-glyph';

const SAMPLES: readonly { line: Line; delaySec: number; path: string }[] = [
  {
    line: { id: 'tram', shortName: '2', mode: 'tram', color: '#EB5B2D' },
    delaySec: 0,
    path: 'M-60 30H160',
  },
  {
    line: { id: 'bus', shortName: '62', mode: 'bus', color: '#1F5FAD' },
    delaySec: 120,
    path: 'M40-5 92 65',
  },
];

interface Props {
  readonly label: string;
  readonly appearance: MapAppearance;
  /** How many sample vehicles the picture shows, up to two. */
  readonly vehicleCount: number;
  readonly isSelected: boolean;
  readonly isPaid: boolean;
  readonly onPress: () => void;
}

/** A choice of style, pictured as a small map in that style. */
export function StyleTile({
  label,
  appearance: { mapStyle, mapColors, vehicleStyle },
  vehicleCount,
  isSelected,
  isPaid,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const basemap = getBasemap(mapStyle, useColorSchemeName());

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={styles.tile}
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.picture, { backgroundColor: basemap.land }]}>
          <Svg
            style={StyleSheet.absoluteFill}
            width="100%"
            height="100%"
            viewBox="-50 0 200 60"
            preserveAspectRatio="xMidYMid slice"
          >
            <Ellipse cx={22} cy={58} rx={24} ry={16} fill={basemap.park} />
            <Path
              d="M-60 20C0 0 30 20 60 8S120 0 160 14"
              fill="none"
              stroke={basemap.water}
              strokeWidth={9}
            />
            <Path
              d="M36-5 48 65M-60 48 160 42"
              stroke={basemap.road}
              strokeWidth={3}
            />
            {SAMPLES.map(({ line, path }) => (
              <Path
                key={line.id}
                d={path}
                stroke={getLineColor(line, mapColors, basemap)}
                strokeWidth={3}
              />
            ))}
          </Svg>
          {SAMPLES.slice(0, vehicleCount).map(({ line, delaySec }) => (
            <View key={line.id} style={styles.vehicle}>
              <VehicleGlyph
                variant={vehicleStyle}
                name={line.shortName}
                mode={line.mode}
                color={getVehicleColor(line, delaySec, mapColors)}
                bearing={90}
              />
            </View>
          ))}
        </View>
      </View>
      <Text
        variant="pill"
        centered
        color={isSelected ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
      {isPaid && (
        <View style={styles.mark}>
          <PlusMark size="small" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.input + spacing.xs,
  },
  selectedRing: { borderColor: colors.accent },
  picture: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  vehicle: {
    width: VEHICLE_FRAME_SIZE,
    height: VEHICLE_FRAME_SIZE,
    marginHorizontal: -spacing.xs - spacing.xxs,
  },
  mark: { position: 'absolute', top: 0, right: 0 },
}));
