import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/core/theme';

import type { JourneySummary } from '../use-journey-summary';

interface Props {
  readonly summary: JourneySummary;
  readonly isScreenTitle?: boolean;
}

/** The departure and arrival times, with the duration at the right. */
export function JourneyTimes({ summary, isScreenTitle }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role={isScreenTitle ? 'heading' : undefined}
        variant={isScreenTitle ? 'screenTitle' : 'headline'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        tabular
      >
        {summary.times}
      </Text>
      <Text
        variant="cardTitle"
        weight={isScreenTitle ? 'bold' : 'medium'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        tabular
      >
        {summary.duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
