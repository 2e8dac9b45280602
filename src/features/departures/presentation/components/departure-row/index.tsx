import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Countdown,
  DelayText,
  LineBadge,
  Pill,
  Text,
  Touchable,
} from '@/core/components';
import { openTrip } from '@/core/navigation/routes';
import { sizes, spacing } from '@/core/theme';

import type { BoardRow } from '../../../domain/board-rows';
import { useDepartureSentence } from '../../use-departure-sentence';
import { DepartureDetail } from './_departure-detail';

interface Props extends Omit<BoardRow, 'key'> {
  readonly isStale: boolean;
  /** One line, without planned time and platform. */
  readonly compact?: boolean;
}

/** One departure or arrival, which opens its trip. */
export const DepartureRow = memo(function DepartureRow(
  props: Props
): ReactElement {
  const { departure, line, expectedTime, isStale, compact } = props;
  const { t } = useTranslation(['common', 'departures']);
  const { cancelled, delaySec, origin } = departure;

  return (
    <Touchable
      testID="departure-row"
      aria-label={useDepartureSentence(props)}
      onPress={() => openTrip(departure)}
      style={[styles.row, !compact && styles.fullRow]}
    >
      <LineBadge line={line} label={departure.tripName} dimmed={cancelled} />
      <View style={styles.texts}>
        <Text
          variant={compact ? 'body' : 'bodyStrong'}
          color={cancelled ? 'textMuted' : 'text'}
          strikethrough={cancelled}
          numberOfLines={2}
        >
          {origin ? t('departures:row.origin', { origin }) : departure.headsign}
        </Text>
        {!compact && <DepartureDetail departure={departure} line={line} />}
      </View>
      {cancelled ? (
        <Pill label={t('transit.cancelled')} tone="danger" />
      ) : (
        <View style={styles.time}>
          {compact && <DelayText delaySec={delaySec} />}
          <Countdown
            expectedTime={expectedTime}
            isLive={delaySec !== null && !isStale}
            compact={compact}
          />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  fullRow: { minHeight: 64, paddingVertical: spacing.sm + spacing.xxs },
  texts: { flex: 1, marginRight: -spacing.xs },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
