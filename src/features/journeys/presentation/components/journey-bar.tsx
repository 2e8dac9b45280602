import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Leg } from '@/core/api/types';
import { getBadgeRadius, Icon, Text } from '@/core/components';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  getReadableTextColor,
  radii,
  sizes,
  spacing,
} from '@/core/theme';

import { getLegMinutes, getRideLabel } from '../../domain/journey';

export const JOURNEY_BAR_HEIGHT = 28;

function BarSegment({ leg }: { readonly leg: Leg }): ReactElement {
  const styles = useStyles();
  const size = { flexGrow: getLegMinutes(leg) };
  if (!leg.ride) {
    return (
      <View style={[styles.segment, styles.walk, size]}>
        <Icon icon={Footprints} size={sizes.iconSmall} color="textMuted" />
      </View>
    );
  }

  const { color, mode } = leg.ride.line;
  const shape = {
    backgroundColor: color,
    borderRadius: getBadgeRadius(mode, JOURNEY_BAR_HEIGHT),
  };
  return (
    <View style={[styles.segment, styles.ride, shape, size]}>
      <Text
        variant="label"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={{ color: getReadableTextColor(color) }}
      >
        {getRideLabel(leg.ride)}
      </Text>
    </View>
  );
}

/** One segment for each leg. Each fits its label, and they share the remaining width by duration. */
export function JourneyBar({
  legs,
}: {
  readonly legs: readonly Leg[];
}): ReactElement {
  return (
    <View style={useStyles().bar}>
      {legs.map((leg, index) => (
        <BarSegment key={index} leg={leg} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  segment: {
    minHeight: JOURNEY_BAR_HEIGHT,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  walk: { borderRadius: radii.badge, backgroundColor: colors.inputBackground },
  ride: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
  },
}));
