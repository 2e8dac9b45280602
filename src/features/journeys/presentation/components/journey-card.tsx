import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Journey } from '@/core/api/types';
import { Card, LiveMark, Text, Touchable } from '@/core/components';
import { spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';

import {
  getJourneyMinutes,
  getLegDelayMinutes,
  hasRealtimeData,
  listRideLegs,
  type RideLeg,
} from '../../domain/journey';
import { useJourneyFormat } from '../use-journey-format';
import { type JourneySummary, useJourneySummary } from '../use-journey-summary';
import { JourneyBadges } from './journey-badges';
import { JourneyBar } from './journey-bar';
import { JourneyTimes } from './journey-times';

function useSpokenSentence(journey: Journey, summary: JourneySummary): string {
  const { t } = useTranslation(['journeys', 'common']);
  const { isToday, formatRelativeDay, formatRide } = useJourneyFormat();
  const rides = listRideLegs(journey).flatMap((leg) => {
    const count = getLegDelayMinutes(leg);
    return [formatRide(leg.ride), count && t('common:transit.late', { count })];
  });
  const parts = [
    !isToday(journey.departTime) && formatRelativeDay(journey.departTime),
    t('summary.spokenTimes', {
      departure: formatClockTime(journey.departTime),
      arrival: formatClockTime(journey.arriveTime),
    }),
    t('duration.spoken', { count: getJourneyMinutes(journey) }),
    ...rides,
    ...summary.facts,
    ...summary.badges.map(({ label }) => label),
  ];
  return parts.filter(Boolean).join(', ');
}

function CardDelay({ leg }: { readonly leg: RideLeg }): ReactElement | null {
  const { t } = useTranslation('journeys');
  const { formatRide } = useJourneyFormat();
  const minutes = getLegDelayMinutes(leg);
  if (minutes === null) return null;
  return (
    <Text variant="detail" weight="semibold" color="warning">
      {t('summary.delay', { ride: formatRide(leg.ride), minutes })}
    </Text>
  );
}

interface Props {
  readonly journey: Journey;
  /** The delays may be outdated, which hides the live mark. */
  readonly isStale: boolean;
  readonly onPress: () => void;
}

export function JourneyCard({
  journey,
  isStale,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('journeys');
  const summary = useJourneySummary(journey);
  const rideLegs = listRideLegs(journey);
  // After a walk, options differ in the stop at which the rider boards.
  const boardingStop = journey.legs[0]?.ride ? undefined : rideLegs[0]?.from;
  const facts = boardingStop
    ? [...summary.facts, t('summary.boardAt', { name: boardingStop.name })]
    : summary.facts;
  const isLive = !isStale && hasRealtimeData(journey);

  return (
    <Touchable
      testID="journey-card"
      aria-label={useSpokenSentence(journey, { ...summary, facts })}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <JourneyTimes summary={summary} />
        <JourneyBar legs={journey.legs} />
        <View style={styles.facts}>
          <View style={styles.status}>
            {isLive && <LiveMark />}
            <Text variant="detail" color="textMuted" style={styles.statusText}>
              {facts.join(' · ')}
            </Text>
          </View>
          {rideLegs.map((leg, index) => (
            <CardDelay key={index} leg={leg} />
          ))}
        </View>
        <JourneyBadges badges={summary.badges} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md + spacing.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  statusText: { flexShrink: 1 },
});
