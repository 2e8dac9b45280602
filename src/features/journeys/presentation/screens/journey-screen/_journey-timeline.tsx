import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Journey, Leg } from '@/core/api/types';
import { Card, Text, TimelineSegment } from '@/core/components';
import { spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';

import { getExpectedRange, isRideLeg } from '../../../domain/journey';
import { useJourneyFormat } from '../../use-journey-format';
import { JourneyRide } from './_journey-ride';
import { JourneyTransfer } from './_journey-transfer';

interface WalkProps {
  readonly leg: Leg;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** A walk. At an end of the journey it names that end, which no stop row shows. */
function TimelineWalk({ leg, isFirst, isLast }: WalkProps): ReactElement {
  const { t } = useTranslation('journeys');
  const { formatWalk, formatEndpoint } = useJourneyFormat();
  const { start, end } = getExpectedRange(leg);
  const lines = [
    isFirst &&
      t('walk.from', {
        name: formatEndpoint(leg.from, leg.to.town),
        time: formatClockTime(start),
      }),
    isLast &&
      t('walk.to', {
        name: formatEndpoint(leg.to, leg.from.town),
        time: formatClockTime(end),
      }),
  ].filter((line) => line !== false);

  return (
    <View accessible style={styles.walk}>
      <TimelineSegment icon={Footprints}>
        <Text variant="detail" color="textMuted">
          {formatWalk(leg)}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="detail" weight="medium">
            {line}
          </Text>
        ))}
      </TimelineSegment>
    </View>
  );
}

export function JourneyTimeline({
  journey: { legs },
}: {
  readonly journey: Journey;
}): ReactElement {
  const firstRideIndex = legs.findIndex(isRideLeg);
  return (
    <Card testID="journey-timeline" style={styles.card}>
      {legs.map((leg, index) =>
        isRideLeg(leg) ? (
          <Fragment key={index}>
            {index > firstRideIndex && <JourneyTransfer leg={leg} />}
            <JourneyRide
              leg={leg}
              staysSeatedAfter={legs[index + 1]?.ride?.staySeated ?? false}
            />
          </Fragment>
        ) : (
          <TimelineWalk
            key={index}
            leg={leg}
            isFirst={index === 0}
            isLast={index === legs.length - 1}
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  walk: { paddingVertical: spacing.sm },
});
