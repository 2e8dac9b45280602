import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/core/components';
import { spacing } from '@/core/theme';

import type { JourneyBadge } from '../use-journey-summary';

export function JourneyBadges({
  badges,
}: {
  readonly badges: readonly JourneyBadge[];
}): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.map(({ id, ...pill }) => (
        <View key={id} testID={`journey-badge-${id}`} style={styles.badge}>
          <Pill {...pill} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + spacing.xxs,
  },
  badge: { maxWidth: '100%' },
});
