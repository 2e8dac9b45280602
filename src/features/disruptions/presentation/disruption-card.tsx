import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Disruption } from '@/core/api/types';
import { Card, LineBadge, Text, Touchable } from '@/core/components';
import { spacing, useNarrowLayout } from '@/core/theme';
import { useNow } from '@/core/time/use-now';
import { useDescribeLine } from '@/core/transit/use-describe-line';

import { listRemainingPeriods } from '../domain/validity';
import { SeverityPill } from './severity';
import { usePeriodFormat } from './use-period-format';

/** Above this scale, German compounds would break inside the word. */
const TITLE_FONT_SCALE_LIMIT = 1.7;

interface Props {
  readonly disruption: Disruption;
  readonly onPress: () => void;
}

export function DisruptionCard({ disruption, onPress }: Props): ReactElement {
  const { t } = useTranslation('disruptions');
  const describeLine = useDescribeLine();
  const now = useNow();
  const { summarizePeriod } = usePeriodFormat(now);
  const { title, severity, lines } = disruption;
  const [period] = listRemainingPeriods(disruption, now);
  const validity = period && summarizePeriod(period);
  const visibleLines = lines.slice(0, useNarrowLayout() ? 2 : 3);
  const hiddenLineCount = lines.length - visibleLines.length;
  const spokenParts = [
    t(`severity.${severity}`),
    title,
    ...lines.map((line) => describeLine(line)),
    validity,
  ];

  return (
    <Touchable
      testID="disruption-card"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <SeverityPill severity={severity} />
          <View style={styles.lines}>
            {visibleLines.map((line) => (
              <LineBadge key={line.id} line={line} />
            ))}
            {hiddenLineCount > 0 && (
              <Text variant="label" color="textMuted">
                {`+${hiddenLineCount}`}
              </Text>
            )}
          </View>
        </View>
        <Text
          variant="bodyStrong"
          numberOfLines={4}
          maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {validity}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  lines: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
