import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/core/api/types';
import { Button, LiveMark, Text } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { spacing } from '@/core/theme';

import { getOnwardSearch, isInterrupted } from '../../../domain/interruption';
import { hasRealtimeData } from '../../../domain/journey';
import { JourneyBadges } from '../../components/journey-badges';
import { JourneyTimes } from '../../components/journey-times';
import { usePlanner } from '../../journey-services';
import { useJourneyFormat } from '../../use-journey-format';
import { useJourneySummary } from '../../use-journey-summary';

interface Props {
  readonly journey: Journey;
  readonly isStale: boolean;
}

function AlternativesButton({ journey }: Pick<Props, 'journey'>): ReactElement {
  const { t } = useTranslation('journeys');
  const { clock } = useCoreServices();
  const { setEndpoints, setSearchTime } = usePlanner();

  function showAlternatives(): void {
    const search = getOnwardSearch(journey, clock.now());
    if (search) {
      setEndpoints({ from: search.from, to: search.to });
      setSearchTime({ time: search.time, arriveBy: false });
    }
    router.dismissTo('/journeys');
  }

  return (
    <Button
      label={t('detail.findAlternatives')}
      variant="secondary"
      compact
      onPress={showAlternatives}
    />
  );
}

export function JourneyHeading({ journey, isStale }: Props): ReactElement {
  const { isToday, formatRelativeDay } = useJourneyFormat();
  const summary = useJourneySummary(journey);
  const facts = isToday(journey.departTime)
    ? summary.facts
    : [formatRelativeDay(journey.departTime), ...summary.facts];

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
      {isInterrupted(journey) && <AlternativesButton journey={journey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  factText: { flex: 1 },
});
