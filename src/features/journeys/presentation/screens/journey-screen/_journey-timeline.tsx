import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Journey } from '@/core/api/types';
import { Card } from '@/core/components';
import { spacing } from '@/core/theme';

import { isRideLeg } from '../../../domain/journey';
import { JourneyRide } from './_journey-ride';
import { JourneyTransfer } from './_journey-transfer';
import { JourneyWalk } from './_journey-walk';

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
          <JourneyWalk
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
});
