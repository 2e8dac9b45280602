import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LineBadge, Pill, SplitRow, Text } from '@/core/components';
import { ROW_FONT_SCALE_LIMIT, spacing } from '@/core/theme';
import { useNowSelector } from '@/core/time/use-now';
import { getDelayMinutes } from '@/core/transit/countdown';
import { useTrip } from '@/core/transit/use-trip';

import { findNextStopIndex } from '../../../domain/trip-progress';
import type { Vehicle } from '../../../domain/vehicle';

function DelayPill({ delaySec }: { readonly delaySec: number }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const count = getDelayMinutes(delaySec);
  return count === null ? (
    <Pill tone="accent" label={t('common:transit.onTime')} />
  ) : (
    <Pill tone="warning" label={t('trip.delay', { count })} />
  );
}

interface Props {
  readonly vehicle: Vehicle;
  readonly onClose: () => void;
}

export function TripHeader({ vehicle, onClose }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { data: trip, isStale } = useTrip(vehicle.tripId, vehicle.serviceDate);
  const nextIndex = useNowSelector((now) =>
    trip ? findNextStopIndex(trip, now) : 0
  );
  const delaySec = trip?.stops[nextIndex]?.departureDelaySec ?? null;
  const estimateKey =
    delaySec === null ? 'trip.estimatedPlanned' : 'trip.estimatedLive';

  return (
    <View testID="trip-header" style={styles.header}>
      <View style={styles.titleRow}>
        <LineBadge line={vehicle.line} label={trip?.tripName} />
        <SplitRow
          trailing={
            trip?.cancelled ? (
              <Pill tone="danger" label={t('common:transit.cancelled')} />
            ) : (
              delaySec !== null && !isStale && <DelayPill delaySec={delaySec} />
            )
          }
        >
          <Text
            role="heading"
            maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}
            variant="cardTitle"
            numberOfLines={2}
            style={styles.title}
          >
            {vehicle.headsign}
          </Text>
        </SplitRow>
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          variant="plain"
          color="textMuted"
          style={styles.closeButton}
          onPress={onClose}
        />
      </View>
      <Text variant="detail" color="textMuted">
        {t(nextIndex < 0 ? 'trip.ended' : estimateKey)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { fontSize: 19 },
  closeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
