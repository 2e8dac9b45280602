import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/core/i18n/use-language';
import { sizes, spacing, typography } from '@/core/theme';
import { formatClockTime, getBerlinDate } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { useNowSelector } from '@/core/time/use-now';
import { getDelayMinutes } from '@/core/transit/countdown';
import { useCountdown } from '@/core/transit/use-countdown';

import { Icon } from './icon';
import { Text } from './text';

/** Marks a time that comes from real-time data. */
export function LiveMark(): ReactElement {
  return (
    <View testID="live-mark">
      <Icon icon={Rss} size={sizes.iconSmall} color="accent" />
    </View>
  );
}

/** Shows "+2" for a delay of at least a minute, and nothing otherwise. */
export function DelayText({
  delaySec,
}: {
  readonly delaySec: number | null;
}): ReactElement | null {
  const minutes = getDelayMinutes(delaySec);
  if (minutes === null) return null;
  return (
    <Text variant="detail" weight="bold" color="warning" tabular>
      {`+${minutes}`}
    </Text>
  );
}

interface Props {
  /** Epoch milliseconds. */
  readonly expectedTime: number;
  readonly isLive?: boolean;
  readonly compact?: boolean;
}

/** Shows "now", "in 7 min", or the clock time, with its weekday if that is not today. */
export function Countdown({
  expectedTime,
  isLive,
  compact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const countdown = useCountdown(expectedTime);
  const isToday = useNowSelector(
    (now) => getBerlinDate(now) === getBerlinDate(expectedTime)
  );
  const valueProps = {
    variant: compact ? 'cardTitle' : 'headline',
    tabular: true,
  } as const;

  return (
    <View style={styles.countdown}>
      {isLive && <LiveMark />}
      <Text
        tabular
        variant="detail"
        color="textMuted"
        numberOfLines={1}
        style={{ lineHeight: typography[valueProps.variant].lineHeight }}
      >
        {countdown.kind === 'now' && (
          <Text {...valueProps}>{t('countdown.now')}</Text>
        )}
        {countdown.kind === 'minutes' && (
          <Trans
            i18nKey="countdown.minutes"
            count={countdown.minutes}
            components={{ value: <Text {...valueProps} /> }}
          />
        )}
        {countdown.kind === 'clockTime' && (
          <>
            {!isToday && `${formatDay(expectedTime, language, 'weekday')} `}
            <Text {...valueProps}>{formatClockTime(expectedTime)}</Text>
          </>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
