import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/core/api/types';
import { Icon, Text, TimelineSegment, TimelineStop } from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { sizes, spacing, useColors } from '@/core/theme';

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
  const endpoint = isFirst ? leg.from : leg.to;
  const { stopId, name, town } = endpoint;
  return (
    <TimelineStop
      name={formatEndpoint(endpoint, town)}
      subtitle={name.includes(town) ? undefined : town}
      plannedTime={new Date(isFirst ? start : end).toISOString()}
      delaySec={null}
      platform={null}
      color={useColors().textMuted}
      position={position}
      isDotted
      isEmphasized
      onPress={stopId === null ? undefined : () => openStopBoard(stopId)}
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
  const { textMuted } = useColors();
  const text = formatWalk(leg);

  if (!isFirst && !isLast) {
    return (
      <View style={styles.transferWalk}>
        <TimelineSegment icon={Footprints}>
          <Text variant="detail" color="textMuted">
            {text}
          </Text>
        </TimelineSegment>
      </View>
    );
  }
  return (
    <>
      {isFirst && <WalkEndpoint leg={leg} position="first" />}
      <TimelineSegment color={textMuted} isDotted>
        <View style={styles.walk}>
          <Icon icon={Footprints} size={sizes.iconSmall} color="textMuted" />
          <Text variant="detail" color="textMuted" style={styles.text}>
            {text}
          </Text>
        </View>
      </TimelineSegment>
      {isLast && <WalkEndpoint leg={leg} position="last" />}
    </>
  );
}

const styles = StyleSheet.create({
  transferWalk: { paddingVertical: spacing.xs },
  walk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  text: { flex: 1 },
});
