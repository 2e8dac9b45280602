import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Board } from '@/core/api/types';
import type { ServerState } from '@/core/api/use-server-query';
import { Skeleton } from '@/core/components';
import { useNowSelector } from '@/core/time/use-now';
import { useUpcomingRows } from '@/features/departures';

import { type BoardFilter, isDirectionShown } from '../../domain/board-options';
import { isUnreachable, selectVisibleRows } from '../../domain/walk';
import { BoardDeparture } from './_board-departure';
import { BoardNotice } from './_board-notice';
import { useBoardTheme } from './_board-theme';

function BoardSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { rowCount, rowHeight, colors } = useBoardTheme();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.skeletonRow,
            {
              height: rowHeight,
              gap: rowHeight * 0.25,
              borderColor: colors.separator,
            },
          ]}
        >
          <Skeleton width={rowHeight * 1.2} height={rowHeight * 0.68} />
          <View style={styles.fill}>
            <Skeleton
              width={index % 2 === 0 ? '45%' : '35%'}
              height={rowHeight * 0.4}
            />
          </View>
          <Skeleton width={rowHeight * 2} height={rowHeight * 0.4} />
        </View>
      ))}
    </View>
  );
}

interface RowsProps {
  readonly board: Board;
  readonly filter: BoardFilter;
  readonly walkMinutes: number | undefined;
  readonly emptyNotice: ReactNode;
}

function BoardRows({
  board,
  filter,
  walkMinutes,
  emptyNotice,
}: RowsProps): ReactNode {
  const { rowCount } = useBoardTheme();
  const rows = useUpcomingRows(board, filter.lineIds).filter((row) =>
    isDirectionShown(filter, row.departure)
  );
  const unreachableCount = useNowSelector(
    (now) =>
      rows.filter((row) => isUnreachable(row.expectedTime, walkMinutes, now))
        .length
  );
  if (rows.length === 0) return emptyNotice;
  const showsPlatform = rows.some((row) => row.departure.platform);
  return selectVisibleRows(rows, unreachableCount, rowCount).map((row) => (
    <BoardDeparture
      key={row.key}
      row={row}
      showsPlatform={showsPlatform}
      isUnreachable={rows.indexOf(row) < unreachableCount}
    />
  ));
}

interface Props {
  readonly state: ServerState<Board>;
  readonly filter: BoardFilter;
  readonly walkMinutes: number | undefined;
  /** Undefined when no filter is set. */
  readonly onClearFilter: (() => void) | undefined;
}

export function BoardBody({
  state,
  filter,
  walkMinutes,
  onClearFilter,
}: Props): ReactElement {
  const { t } = useTranslation(['plus', 'common']);

  function renderNotice(): ReactElement {
    if (state.status === 'loading') return <BoardSkeleton />;
    if (state.status !== 'ready') {
      const retry = {
        label: t('common:actions.retry'),
        onPress: () => void state.refetch(),
      };
      return (
        <BoardNotice
          title={t(`common:states.${state.status}`)}
          message={t('board.reconnecting')}
          action={retry}
        />
      );
    }
    if (onClearFilter)
      return (
        <BoardNotice
          title={t('board.emptyFiltered')}
          action={{ label: t('board.showAll'), onPress: onClearFilter }}
        />
      );
    return (
      <BoardNotice title={t('board.empty')} message={t('board.emptyHint')} />
    );
  }

  if (state.failure?.code === 'stop_not_found')
    return <BoardNotice title={t('board.stopMissing')} />;
  if (!state.data) return renderNotice();
  return (
    <BoardRows
      board={state.data}
      filter={filter}
      walkMinutes={walkMinutes}
      emptyNotice={renderNotice()}
    />
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
