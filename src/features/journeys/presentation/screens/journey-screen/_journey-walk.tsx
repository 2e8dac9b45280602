import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/core/api/types';
import { Text, TimelineSegment, TimelineStop } from '@/core/components';
import { spacing, useColors } from '@/core/theme';

import { getExpectedRange } from '../../../domain/journey';
import { useJourneyFormat } from '../../use-journey-format';

interface EndpointProps {
  readonly leg: Leg;
  readonly position: 'first' | 'last';
}

function WalkEndpoint({ leg, position }: EndpointProps): ReactElement {
  const { formatEndpoint } = useJourneyFormat();
  const { start, end } = getExpectedRange(leg);
  const isFirst = position === 'first';
  return (
    <TimelineStop
      name={
        isFirst
          ? formatEndpoint(leg.from, leg.to.town)
          : formatEndpoint(leg.to, leg.from.town)
      }
      plannedTime={new Date(isFirst ? start : end).toISOString()}
      delaySec={null}
      platform={null}
      color={useColors().outline}
      position={position}
    />
  );
}

interface Props {
  readonly leg: Leg;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** A walk. At an end of the journey it also has the row for that end. */
export function JourneyWalk({ leg, isFirst, isLast }: Props): ReactElement {
  const { formatWalk } = useJourneyFormat();
  return (
    <>
      {isFirst && <WalkEndpoint leg={leg} position="first" />}
      <View style={styles.walk}>
        <TimelineSegment icon={Footprints}>
          <Text variant="detail" color="textMuted">
            {formatWalk(leg)}
          </Text>
        </TimelineSegment>
      </View>
      {isLast && <WalkEndpoint leg={leg} position="last" />}
    </>
  );
}

const styles = StyleSheet.create({ walk: { paddingVertical: spacing.xs } });
