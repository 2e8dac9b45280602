import type { Board, BoardType } from '@/core/api/types';
import {
  hasFailed,
  POLL_INTERVAL_MS,
  type ServerQueryOptions,
  type ServerState,
  useServerQuery,
  withFallbackData,
} from '@/core/api/use-server-query';
import { overlayLiveBoard, useOfflineBoards } from '@/features/offline';

import { BOARD_PAGE_SIZE } from '../domain/board-range';

export interface BoardOptions {
  readonly stopId: string;
  readonly type?: BoardType;
  readonly lineIds?: readonly string[];
  readonly time?: string;
  readonly limit?: number;
}

export type TypedBoard = Board & { readonly type: BoardType };

function createBoardQuery({
  stopId,
  type = 'departures',
  lineIds = [],
  time,
  limit = BOARD_PAGE_SIZE,
}: BoardOptions): ServerQueryOptions<TypedBoard> {
  const query = { stopId, type, lineIds: [...lineIds].sort(), time, limit };
  return {
    queryKey: ['board', query],
    request: (api, signal) =>
      api
        .get('/departures', { query, signal })
        .map((board) => ({ ...board, type })),
    persist: limit === BOARD_PAGE_SIZE && time === undefined,
  };
}

/**
 * Polls a stop's board. After a failure it falls back to the stop's cached
 * unfiltered board, so callers filter the rows again, and adds its offline pack.
 */
export function useBoard(options: BoardOptions): ServerState<TypedBoard> {
  const {
    stopId,
    type = 'departures',
    lineIds = [],
    limit = BOARD_PAGE_SIZE,
  } = options;
  const requested = useServerQuery({
    ...createBoardQuery(options),
    pollIntervalMs: POLL_INTERVAL_MS,
    keepsPreviousData: true,
  });
  const needsUnfiltered = hasFailed(requested) && requested.data === undefined;
  const unfiltered = useServerQuery({
    ...createBoardQuery({ stopId, type }),
    enabled: false,
  });
  const cached = needsUnfiltered
    ? withFallbackData(requested, unfiltered)
    : requested;

  const needsPack = hasFailed(cached) && type === 'departures';
  const packs = useOfflineBoards({
    stops: [{ stopId, lineIds: [...lineIds] }],
    limit,
    enabled: needsPack,
  });
  const liveBoard = cached.data?.type === type ? cached.data : undefined;
  const board = packs && overlayLiveBoard(packs.boards[0], liveBoard);
  return board
    ? withFallbackData(cached, {
        data: { ...board, type },
        updatedAt: Math.max(cached.updatedAt ?? 0, packs.updatedAt),
      })
    : cached;
}
