import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/core/api/types';
import { LineBadge, Pill, ScreenTitle, Text } from '@/core/components';
import { spacing } from '@/core/theme';
import { getDelayMinutes } from '@/core/transit/countdown';

interface Props {
  readonly trip: Trip;
  /** The call whose delay stands for the trip; the last one if the trip has no such call. */
  readonly stopSequence: number;
  readonly isStale: boolean;
}

function TripStatus({
  trip,
  stopSequence,
  isStale,
}: Props): ReactElement | null {
  const { t } = useTranslation(['common', 'departures']);
  const call =
    trip.stops.find((stop) => stop.stopSequence === stopSequence) ??
    trip.stops.at(-1);
  const delaySec = call?.departureDelaySec ?? call?.arrivalDelaySec ?? null;
  const delayMinutes = getDelayMinutes(delaySec);

  if (trip.cancelled)
    return <Pill label={t('transit.cancelled')} tone="danger" />;
  if (delaySec === null)
    return (
      <Pill label={t('departures:trip.timetableOnly')} icon={CalendarClock} />
    );
  if (delayMinutes !== null) {
    return (
      <Pill
        label={t('transit.late', { count: delayMinutes })}
        tone="warning"
        icon={isStale ? undefined : Rss}
      />
    );
  }
  return isStale ? null : (
    <Pill label={t('transit.onTime')} tone="accent" icon={Rss} />
  );
}

export function TripSummary(props: Props): ReactElement {
  const { t } = useTranslation();
  const { line, tripName, headsign } = props.trip;
  return (
    <View style={styles.summary}>
      <View style={styles.title}>
        <LineBadge line={line} label={tripName} size="large" />
        <ScreenTitle>{headsign}</ScreenTitle>
      </View>
      <View style={styles.subtitle}>
        <Text variant="paragraph" color="textMuted">
          {t(`modes.${line.mode}`)}
        </Text>
        <TripStatus {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
