import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, opacities, radii, spacing, useColors } from '@/core/theme';

import { Card, ListCard } from './card';

interface SkeletonProps {
  readonly width?: DimensionValue;
  readonly height?: number;
  readonly radius?: number;
}

/** A pulsing placeholder for content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
}: SkeletonProps): ReactElement {
  const backgroundColor = useColors().inputBackground;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(opacities.disabled, { duration: durations.slow }),
        -1,
        true
      )
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor },
        pulseStyle,
      ]}
    />
  );
}

/** A card of placeholder rows: a badge, two lines and a value. */
export function SkeletonList({
  rowCount = 6,
}: {
  readonly rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={46} height={28} />
          <View style={styles.texts}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width="38%" height={10} />
          </View>
          <Skeleton width={52} height={20} />
        </View>
      ))}
    </ListCard>
  );
}

/** A stack of cards that each hold `children` as their placeholders. */
export function SkeletonCards({
  cardCount,
  children,
}: {
  readonly cardCount: number;
  readonly children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.stack}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.stack}>
          {children}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
});
