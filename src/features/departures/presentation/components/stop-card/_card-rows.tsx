import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Board } from '@/core/api/types';
import { Skeleton, Text } from '@/core/components';
import { sizes, spacing } from '@/core/theme';

import { useUpcomingRows } from '../../use-upcoming-rows';
import { DepartureListItem } from '../departure-list-item';

const ROW_COUNT = 3;

export function CardNote({ text }: { readonly text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="paragraph" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

export function CardSkeleton(): ReactElement[] {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={46} height={28} />
      <View style={styles.fill}>
        <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
      </View>
      <Skeleton width={52} height={18} />
    </View>
  ));
}

interface Props {
  readonly board: Board;
  readonly lineFilter: readonly string[];
  readonly isStale: boolean;
}

export function CardRows({
  board,
  lineFilter,
  isStale,
}: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation('departures');
  const rows = useUpcomingRows(board, lineFilter);
  if (rows.length === 0)
    return (
      <CardNote text={t(isStale ? 'card.noData' : 'board.empty.departures')} />
    );
  return rows
    .slice(0, ROW_COUNT)
    .map(({ key, ...row }) => (
      <DepartureListItem key={key} {...row} isStale={isStale} compact />
    ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
});
