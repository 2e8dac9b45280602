import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBadgeRadius } from '@/core/components';
import { getReadableTextColor, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { getDelayMinutes } from '@/core/transit/countdown';
import { isRailMode } from '@/core/transit/modes';
import { useCountdown } from '@/core/transit/use-countdown';
import { type BoardRow, useDepartureSentence } from '@/features/departures';
import { hasPlatformChanged } from '@/features/departures/domain/board-rows';

import { BoardText } from './_board-text';
import { useBoardTheme } from './_board-theme';

const UNREACHABLE_OPACITY = 0.5;
const REGULAR_BADGE_HEIGHT = 34;

/** Multiples of the row height. */
const COLUMN_WIDTHS = {
  badge: 1.2,
  time: 1,
  platform: 1.2,
  countdown: 2.7,
} as const;

function BoardBadge({ line }: Pick<BoardRow, 'line'>): ReactElement {
  const { rowHeight, isNight, colors } = useBoardTheme();
  const height = rowHeight * 0.68;
  const shape = {
    height,
    width: rowHeight * COLUMN_WIDTHS.badge,
    borderRadius:
      (getBadgeRadius(line.mode, REGULAR_BADGE_HEIGHT) * height) /
      REGULAR_BADGE_HEIGHT,
  };
  const fill = isNight
    ? { borderWidth: 2, borderColor: colors.textMuted }
    : { backgroundColor: line.color };
  return (
    <View style={[styles.badge, shape, fill]}>
      <BoardText
        size={line.shortName.length > 3 ? 'medium' : 'large'}
        weight="bold"
        adjustsFontSizeToFit
        style={!isNight && { color: getReadableTextColor(line.color) }}
      >
        {line.shortName}
      </BoardText>
    </View>
  );
}

function useCountdownText({ departure, expectedTime }: BoardRow): string {
  const { t } = useTranslation(['common', 'plus']);
  const countdown = useCountdown(expectedTime);
  if (departure.cancelled) return t('transit.cancelled');
  if (countdown.kind === 'clockTime') return formatClockTime(expectedTime);
  return countdown.kind === 'now'
    ? t('countdown.now')
    : t('plus:board.minutes', { count: countdown.minutes });
}

interface Props {
  readonly row: BoardRow;
  /** The departure leaves sooner than the walk to the stop takes. */
  readonly isUnreachable: boolean;
  /** False at a stop without platforms, where the destination takes the column. */
  readonly showsPlatform: boolean;
}

export function BoardDeparture({
  row,
  isUnreachable,
  showsPlatform,
}: Props): ReactElement {
  const { t } = useTranslation(['common', 'plus']);
  const { rowHeight, isCompact, colors } = useBoardTheme();
  const { departure, line } = row;
  const { cancelled, platform } = departure;
  const sentence = useDepartureSentence(row);
  const countdownText = useCountdownText(row);
  const delayMinutes = cancelled ? null : getDelayMinutes(departure.delaySec);
  const platformKey = isRailMode(line.mode)
    ? 'transit.railPlatformShort'
    : 'transit.platformShort';

  return (
    <View
      accessible
      testID="board-departure"
      aria-label={
        isUnreachable ? `${sentence}, ${t('plus:board.unreachable')}` : sentence
      }
      style={[
        styles.row,
        {
          height: rowHeight,
          gap: rowHeight * 0.25,
          borderColor: colors.separator,
        },
        isUnreachable && styles.unreachable,
      ]}
    >
      <BoardBadge line={line} />
      <BoardText
        color={cancelled ? 'textMuted' : 'text'}
        strikethrough={cancelled}
        style={styles.headsign}
      >
        {departure.headsign}
      </BoardText>
      {delayMinutes !== null && (
        <BoardText
          size="medium"
          weight="semibold"
          color="warning"
        >{`+${delayMinutes}`}</BoardText>
      )}
      {!isCompact && (
        <BoardText
          size="medium"
          color="textMuted"
          tabular
          strikethrough={cancelled}
          style={{ minWidth: rowHeight * COLUMN_WIDTHS.time }}
        >
          {formatClockTime(departure.plannedTime)}
        </BoardText>
      )}
      {!isCompact && showsPlatform && (
        <BoardText
          size="medium"
          color={hasPlatformChanged(departure) ? 'warning' : 'textMuted'}
          weight={hasPlatformChanged(departure) ? 'semibold' : 'regular'}
          style={{ minWidth: rowHeight * COLUMN_WIDTHS.platform }}
        >
          {platform && t(platformKey, { platform })}
        </BoardText>
      )}
      <BoardText
        weight="bold"
        tabular
        color={cancelled ? 'danger' : 'highlight'}
        style={[
          styles.countdown,
          !isCompact && { minWidth: rowHeight * COLUMN_WIDTHS.countdown },
        ]}
      >
        {countdownText}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  unreachable: { opacity: UNREACHABLE_OPACITY },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  headsign: { flex: 1 },
  countdown: { flexShrink: 0, textAlign: 'right' },
});
