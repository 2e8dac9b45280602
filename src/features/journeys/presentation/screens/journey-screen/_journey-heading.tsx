import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/core/api/types';
import { Button, LiveMark, Text } from '@/core/components';
import { spacing } from '@/core/theme';

import { hasRealtimeData, listRideLegs } from '../../../domain/journey';
import { JourneyBadges } from '../../components/journey-badges';
import { JourneyTimes } from '../../components/journey-times';
import { useJourneyFormat } from '../../use-journey-format';
import { useJourneySummary } from '../../use-journey-summary';

interface Props {
  readonly journey: Journey;
  readonly isStale: boolean;
}

export function JourneyHeading({ journey, isStale }: Props): ReactElement {
  const { t } = useTranslation('journeys');
  const { isToday, formatRelativeDay } = useJourneyFormat();
  const summary = useJourneySummary(journey);
  const facts = isToday(journey.departTime)
    ? summary.facts
    : [formatRelativeDay(journey.departTime), ...summary.facts];
  const isImpossible = listRideLegs(journey).some(
    ({ broken, ride }) => broken || ride.cancelled
  );

  return (
    <View testID="journey-heading" style={styles.heading}>
      <View>
        <JourneyTimes summary={summary} isScreenTitle />
        <View style={styles.facts}>
          {!isStale && hasRealtimeData(journey) && <LiveMark />}
          <Text variant="paragraph" color="textMuted" style={styles.factText}>
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      <JourneyBadges badges={summary.badges} />
      {isImpossible && (
        <Button
          label={t('detail.findAlternatives')}
          variant="secondary"
          compact
          onPress={() => router.dismissTo('/journeys')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  factText: { flex: 1 },
});
