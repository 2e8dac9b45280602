import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trip } from '@/core/api/types';
import {
  Button,
  Card,
  EmptyState,
  Header,
  Screen,
  ServerStateView,
  TripTimeline,
} from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { spacing } from '@/core/theme';
import { useTrip } from '@/core/transit/use-trip';

import { TripSummary } from './_trip-summary';

interface TripStopsProps {
  readonly trip: Trip;
  readonly stopSequence: number;
}

/** The timeline from just before the rider's stop, with the earlier stops one tap away. */
function TripStops({ trip, stopSequence }: TripStopsProps): ReactElement {
  const { t } = useTranslation('departures');
  const [isExpanded, setIsExpanded] = useState(false);
  const earlierStopCount =
    trip.stops.findIndex((stop) => stop.stopSequence === stopSequence) - 2;
  const startIndex = isExpanded || earlierStopCount < 2 ? 0 : earlierStopCount;

  return (
    <Card testID="trip-stops" style={styles.card}>
      {startIndex > 0 && (
        <Button
          label={t('trip.earlierStops', { count: startIndex })}
          icon={ChevronUp}
          variant="plain"
          compact
          onPress={() => setIsExpanded(true)}
        />
      )}
      <TripTimeline
        trip={trip}
        startIndex={startIndex}
        emphasizedStopSequence={stopSequence}
        onStopPress={(stop) => openStopBoard(stop.stopId)}
      />
    </Card>
  );
}

export function TripScreen(): ReactElement {
  const { t } = useTranslation(['departures', 'common']);
  const params = useLocalSearchParams<{
    tripId?: string;
    serviceDate?: string;
    stopSequence?: string;
  }>();
  const state = useTrip(params.tripId ?? '', params.serviceDate ?? '');
  const stopSequence = Number(params.stopSequence);

  if (state.failure?.status === 400 || state.failure?.status === 404) {
    return (
      <Screen header={<Header navigation="back" />}>
        <Card testID="unknown-trip">
          <EmptyState
            icon={CalendarX}
            tone="neutral"
            title={t('trip.unknown')}
            action={{
              label: t('common:actions.goHome'),
              onPress: () => router.dismissTo('/'),
            }}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      onRefresh={state.refetch}
      header={
        <>
          <Header navigation="back" />
          {state.data && (
            <TripSummary
              trip={state.data}
              stopSequence={stopSequence}
              isStale={state.isStale}
            />
          )}
        </>
      }
    >
      <ServerStateView state={state}>
        {(trip) => <TripStops trip={trip} stopSequence={stopSequence} />}
      </ServerStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
