import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiftStatus } from '@/core/api/types';
import { hasFailed, type ServerState } from '@/core/api/use-server-query';
import { Card, Text, Touchable } from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { spacing } from '@/core/theme';
import { type FavouriteStop, StarButton } from '@/features/favourites';
import { useLiftSummary } from '@/features/stops';

import type { BoardPreviews } from '../../use-board-previews';
import { CardNote, CardRows, CardSkeleton } from './_card-rows';

const ALL_LINES: readonly string[] = [];

interface SubtitleProps {
  readonly details: readonly string[];
  readonly lifts: readonly LiftStatus[];
}

function CardSubtitle({ details, lifts }: SubtitleProps): ReactElement {
  const { t } = useTranslation('stops');
  const { inactiveCount } = useLiftSummary(lifts);
  const text = details.filter(Boolean).join(' · ');
  return (
    <Text variant="detail" color="textMuted">
      {text}
      {inactiveCount > 0 && text !== '' && ' · '}
      {inactiveCount > 0 && (
        <Text variant="detail" weight="medium" color="warning">
          {t('lifts.summary.inactive', { count: inactiveCount })}
        </Text>
      )}
    </Text>
  );
}

interface Props {
  readonly stop: FavouriteStop;
  /** The parts of the subtitle; empty ones are skipped. */
  readonly details: readonly string[];
  readonly lineFilter?: readonly string[];
  readonly previews: ServerState<BoardPreviews>;
}

/** A stop with its next departures. */
export function StopCard({
  stop,
  details,
  lineFilter = ALL_LINES,
  previews,
}: Props): ReactElement {
  const { t } = useTranslation('departures');
  const board = previews.data?.[stop.id];

  function renderRows(): ReactElement {
    if (board)
      return (
        <CardRows
          board={board}
          lineFilter={lineFilter}
          isStale={previews.isStale}
        />
      );
    if (board === null) return <CardNote text={t('removedStop.title')} />;
    return hasFailed(previews) ? (
      <CardNote text={t('card.noData')} />
    ) : (
      <CardSkeleton />
    );
  }

  return (
    <Card testID="stop-card" style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={() => openStopBoard(stop.id)} style={styles.title}>
          <Text variant="cardTitle">{stop.name}</Text>
          <CardSubtitle details={details} lifts={board?.lifts ?? []} />
        </Touchable>
        <StarButton stop={stop} variant="plain" />
      </View>
      {renderRows()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.xs + spacing.xxs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingRight: spacing.xs + 1,
  },
  title: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
});
