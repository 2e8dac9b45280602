import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Countdown,
  DelayText,
  LineBadge,
  Pill,
  SplitRow,
  Text,
  Touchable,
} from '@/core/components';
import { openTrip } from '@/core/navigation/routes';
import {
  ROW_FONT_SCALE_LIMIT,
  sizes,
  spacing,
  useNarrowLayout,
} from '@/core/theme';

import type { BoardRow } from '../../../domain/board-rows';
import { useDepartureSentence } from '../../use-departure-sentence';
import { DepartureDetail } from './_departure-detail';

interface Props extends Omit<BoardRow, 'key'> {
  readonly isStale: boolean;
  /** One line, without planned time and platform. */
  readonly compact?: boolean;
}

/** One departure or arrival, which opens its trip. */
export const DepartureListItem = memo(function DepartureListItem(
  props: Props
): ReactElement {
  const { departure, line, expectedTime, isStale, compact } = props;
  const { t } = useTranslation(['common', 'departures']);
  const { cancelled, delaySec, origin } = departure;
  const isNarrow = useNarrowLayout();
  const detail = !compact && (
    <DepartureDetail departure={departure} line={line} />
  );

  return (
    <Touchable
      testID="departure-row"
      aria-label={useDepartureSentence(props)}
      onPress={() => openTrip(departure)}
      style={[
        styles.row,
        !compact && styles.fullRow,
        isNarrow && styles.narrowRow,
      ]}
    >
      <LineBadge line={line} label={departure.tripName} dimmed={cancelled} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <SplitRow
            trailing={
              cancelled ? (
                <Pill label={t('transit.cancelled')} tone="danger" />
              ) : (
                <>
                  {compact && <DelayText delaySec={delaySec} />}
                  <Countdown
                    expectedTime={expectedTime}
                    isLive={delaySec !== null && !isStale}
                    compact={compact || isNarrow}
                  />
                </>
              )
            }
          >
            <Text
              variant={compact ? 'body' : 'bodyStrong'}
              color={cancelled ? 'textMuted' : 'text'}
              strikethrough={cancelled}
              numberOfLines={2}
              maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}
            >
              {origin
                ? t('departures:row.origin', { origin })
                : departure.headsign}
            </Text>
            {!isNarrow && detail}
          </SplitRow>
        </View>
        {isNarrow && detail}
      </View>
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
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row' },
  narrowRow: { gap: spacing.sm },
  fullRow: { minHeight: 64, paddingVertical: spacing.sm + spacing.xxs },
});
