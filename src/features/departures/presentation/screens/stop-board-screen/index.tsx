import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import type { BoardType } from '@/core/api/types';
import {
  Banner,
  Screen,
  SegmentedControl,
  ServerStateView,
  Skeleton,
  SkeletonList,
} from '@/core/components';
import { formatClockTime } from '@/core/time/berlin-time';
import { DisruptionBanner } from '@/features/disruptions';
import { useFavourite } from '@/features/favourites';
import { useStop } from '@/features/stops';

import {
  type BoardRange,
  extendBoardRange,
  INITIAL_BOARD_RANGE,
} from '../../../domain/board-range';
import { LineFilterChips } from '../../components/line-filter-chips';
import { useBoard } from '../../use-board';
import { BoardHeader } from './_board-header';
import { BoardList } from './_board-list';
import { BoardRemovedStop } from './_board-removed-stop';
import { useLineFilter } from './_use-line-filter';

const BOARD_TYPES = ['departures', 'arrivals'] as const;

function StopBoard({ stopId }: { readonly stopId: string }): ReactElement {
  const { t } = useTranslation('departures');
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [type, setType] = useState<BoardType>('departures');
  const [range, setRange] = useState<BoardRange>(INITIAL_BOARD_RANGE);
  const [lineFilter, setLineFilter] = useLineFilter(stopId);
  const state = useBoard({ stopId, type, lineIds: lineFilter, ...range });
  const indexedStop = useStop(stopId);
  const favourite = useFavourite(stopId);

  function showLaterRows(lastRowTime: number): void {
    const nextRange = extendBoardRange(range, lastRowTime);
    if (nextRange.time !== range.time) scrollRef.current?.scrollTo({ y: 0 });
    setRange(nextRange);
  }

  if (state.failure?.code === 'stop_not_found') {
    return (
      <BoardRemovedStop
        stopId={stopId}
        name={favourite?.name ?? indexedStop?.name}
      />
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={state.refetch}
      header={
        <BoardHeader
          stop={state.data?.stop ?? indexedStop}
          lifts={state.data?.lifts}
          lineFilter={lineFilter}
          isLoading={state.status === 'loading'}
        />
      }
    >
      <SegmentedControl
        options={BOARD_TYPES.map((value) => ({
          value,
          label: t(`board.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      {state.data && (
        <LineFilterChips
          lines={state.data.lines}
          lineFilter={lineFilter}
          onChange={setLineFilter}
        />
      )}
      {state.status === 'loading' && <Skeleton height={36} />}
      {state.data && (
        <DisruptionBanner
          stop={state.data.stop}
          lineIds={
            lineFilter.length > 0
              ? lineFilter
              : state.data.lines.map((line) => line.id)
          }
        />
      )}
      {range.time && (
        <Banner
          icon={Clock}
          title={t('board.fromTime', { time: formatClockTime(range.time) })}
          action={{
            label: t('board.backToNow'),
            onPress: () => setRange(INITIAL_BOARD_RANGE),
          }}
        />
      )}
      <ServerStateView state={state}>
        {(board) =>
          board.type === type ? (
            <BoardList
              board={board}
              lineFilter={lineFilter}
              isStale={state.isStale}
              isLoadingMore={state.isPlaceholder}
              onLater={
                board.departures.length >= range.limit || state.isPlaceholder
                  ? showLaterRows
                  : undefined
              }
              onClearFilter={() => setLineFilter([])}
            />
          ) : (
            <SkeletonList />
          )
        }
      </ServerStateView>
    </Screen>
  );
}

export function StopBoardScreen(): ReactElement {
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return <StopBoard key={stopId} stopId={stopId} />;
}
