import { secondsInMinute } from 'date-fns/constants';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Text, TimelineSegment } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme';
import { formatClockTime, getBerlinDate } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';

import type { RideLeg } from '../../../domain/journey';
import { useJourneyFormat } from '../../use-journey-format';

function useNextConnectionText(leg: RideLeg): string | undefined {
  const { t } = useTranslation('journeys');
  const language = useLanguage();
  const arrival = leg.nextConnectionArrival;
  if (arrival === undefined) return undefined;

  const kind = leg.broken ? 'broken' : 'tight';
  const time = formatClockTime(arrival);
  return getBerlinDate(arrival) === getBerlinDate(leg.depart)
    ? t(`transfer.${kind}Next`, { time })
    : t(`transfer.${kind}NextOnDay`, {
        time,
        day: formatDay(arrival, language),
      });
}

/** The transfer onto `leg`. The server decides whether it is tight or broken. */
export function JourneyTransfer({
  leg,
}: {
  readonly leg: RideLeg;
}): ReactElement {
  const { t } = useTranslation('journeys');
  const { formatDuration, formatRide } = useJourneyFormat();
  const message = useNextConnectionText(leg);
  const duration = formatDuration(
    Math.floor((leg.transferGapSec ?? 0) / secondsInMinute)
  );

  if (leg.broken || leg.tight) {
    return (
      <View testID="transfer-note" style={styles.note}>
        <Banner
          icon={leg.broken ? CircleX : Timer}
          tone={leg.broken ? 'danger' : 'warning'}
          title={
            leg.broken
              ? t('transfer.broken')
              : t('transfer.tight', { duration })
          }
          message={message}
        />
      </View>
    );
  }

  const { staySeated } = leg.ride;
  return (
    <View style={styles.row}>
      <TimelineSegment icon={staySeated ? Armchair : ArrowRightLeft}>
        <Text variant="detail" color="textMuted">
          {staySeated
            ? t('transfer.staySeated', { ride: formatRide(leg.ride) })
            : t('transfer.regular', { duration })}
        </Text>
      </TimelineSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: spacing.xs },
  row: { paddingVertical: spacing.sm },
});
