import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  LineBadge,
  Text,
  TimelineSegment,
  TimelineStop,
  Touchable,
} from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import {
  getContrastRatio,
  sizes,
  spacing,
  useColors,
  useNarrowLayout,
} from '@/core/theme';
import { DisruptionBanner } from '@/features/disruptions';
import { useStop } from '@/features/stops';

import {
  getExpectedRange,
  getLegMinutes,
  getRideLabel,
  type RideLeg,
} from '../../../domain/journey';
import { useJourneyFormat } from '../../use-journey-format';
import { JourneyStop } from './_journey-stop';

/** Below this contrast with the card, a line's colour cannot be seen as a rail. */
const MIN_RAIL_CONTRAST = 1.3;

interface RideLineProps {
  readonly leg: RideLeg;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
}

/** The line and its direction; toggles the intermediate stops. */
function RideLine({ leg, isExpanded, onToggle }: RideLineProps): ReactElement {
  const { t } = useTranslation('journeys');
  const { formatDuration, formatRide } = useJourneyFormat();
  const { ride } = leg;
  const isExpandable = Boolean(ride.intermediateStops?.length);
  const extent = `${t('ride.stops', { count: ride.stopCount })} · ${formatDuration(getLegMinutes(leg))}`;
  const direction = t('ride.direction', {
    ride: formatRide(ride),
    headsign: ride.headsign,
  });
  const Container = isExpandable ? Touchable : View;

  return (
    <Container
      testID="ride-line"
      accessible
      aria-label={`${direction}, ${extent}`}
      aria-expanded={isExpandable ? isExpanded : undefined}
      onPress={isExpandable ? onToggle : undefined}
      style={styles.line}
    >
      <View style={styles.direction}>
        <LineBadge
          line={ride.line}
          label={getRideLabel(ride)}
          dimmed={ride.cancelled}
        />
        <Text
          variant="paragraph"
          strikethrough={ride.cancelled}
          style={styles.shrink}
        >
          {ride.headsign}
        </Text>
      </View>
      <View style={styles.extent}>
        <Text variant="detail" color="textMuted" style={styles.shrink}>
          {extent}
        </Text>
        {isExpandable && (
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={sizes.iconSmall}
            color="textMuted"
          />
        )}
      </View>
    </Container>
  );
}

function RideDisruptions({ leg }: { readonly leg: RideLeg }): ReactElement {
  const areaIds = [
    ...(useStop(leg.fromStopId)?.areaIds ?? []),
    ...(useStop(leg.toStopId)?.areaIds ?? []),
  ];
  return (
    <DisruptionBanner
      stop={{ id: leg.fromStopId, areaIds }}
      lineIds={[leg.ride.line.id]}
      timeRange={getExpectedRange(leg)}
      style={styles.disruptions}
    />
  );
}

interface Props {
  readonly leg: RideLeg;
  /** The vehicle continues as the next ride, so the rider does not alight. */
  readonly staysSeatedAfter: boolean;
}

export function JourneyRide({ leg, staysSeatedAfter }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useNarrowLayout();
  const { surface, outline } = useColors();
  const { line, intermediateStops = [], staySeated } = leg.ride;
  const color =
    getContrastRatio(line.color, surface) < MIN_RAIL_CONTRAST
      ? outline
      : line.color;

  return (
    <>
      {isNarrow && <RideDisruptions leg={leg} />}
      <JourneyStop
        leg={leg}
        end="from"
        color={color}
        showsAccess={!staySeated}
      />
      <TimelineSegment color={color}>
        <RideLine
          leg={leg}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {!isNarrow && <RideDisruptions leg={leg} />}
      </TimelineSegment>
      {isExpanded &&
        intermediateStops.map((stop) => (
          <TimelineStop
            key={stop.stopSequence}
            name={stop.name}
            subtitle={
              stop.town === leg.from.town || stop.name.includes(stop.town)
                ? undefined
                : stop.town
            }
            plannedTime={stop.plannedDeparture}
            delaySec={stop.departureDelaySec}
            platform={null}
            color={color}
            position="middle"
            isCancelled={stop.skipped}
            onPress={() => openStopBoard(stop.stopId)}
          />
        ))}
      <JourneyStop
        leg={leg}
        end="to"
        color={color}
        showsAccess={!staysSeatedAfter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs + spacing.xxs, paddingBottom: spacing.xs },
  direction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  extent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  disruptions: { marginVertical: spacing.xs },
});
