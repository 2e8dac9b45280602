import { useQueryClient } from '@tanstack/react-query';
import { ResultAsync } from 'neverthrow';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ApiClient, ApiResult } from '@/core/api/api-client';
import { MAX_BATCH_STOP_COUNT } from '@/core/api/limits';
import type { Board, Schemas } from '@/core/api/types';
import {
  hasFailed,
  POLL_INTERVAL_MS,
  type ServerState,
  useServerQuery,
  withFallbackData,
} from '@/core/api/use-server-query';
import { overlayLiveBoard, useOfflineBoards } from '@/features/offline';

type BoardQuery = Schemas['BoardQuery'];

/** Boards by requested stop ID; null for a stop that left the timetable. */
export type BoardPreviews = Readonly<Record<string, Board | null>>;

// One key for any set of stops, so that the last boards stay on screen when the
// set changes and are found at the next start.
const QUERY_KEY = ['board-previews'];
/** More than a card shows, so that rows move up between polls and offline. */
const ROW_LIMIT = 6;

function requestBatch(
  api: ApiClient,
  stops: BoardQuery[],
  signal: AbortSignal
): ApiResult<[string, Board | null][]> {
  return api
    .post('/departures/batch', { body: { stops, limit: ROW_LIMIT }, signal })
    .map(({ boards, unknownStopIds }) => {
      const knownStopIds = stops
        .map(({ stopId }) => stopId)
        .filter((stopId) => !unknownStopIds.includes(stopId));
      return stops.map(({ stopId }) => [
        stopId,
        boards[knownStopIds.indexOf(stopId)] ?? null,
      ]);
    });
}

function requestPreviews(
  api: ApiClient,
  stops: readonly BoardQuery[],
  signal: AbortSignal
): ApiResult<BoardPreviews> {
  const batches = Array.from(
    { length: Math.ceil(stops.length / MAX_BATCH_STOP_COUNT) },
    (_, index) =>
      requestBatch(
        api,
        stops.slice(
          index * MAX_BATCH_STOP_COUNT,
          (index + 1) * MAX_BATCH_STOP_COUNT
        ),
        signal
      )
  );
  return ResultAsync.combine(batches).map((entries) =>
    Object.fromEntries(entries.flat())
  );
}

/** Polls the next departures of several stops in one request. */
export function useBoardPreviews(
  stops: BoardQuery[]
): ServerState<BoardPreviews> {
  const queryClient = useQueryClient();
  const state = useServerQuery({
    queryKey: QUERY_KEY,
    request: (api, signal) => requestPreviews(api, stops, signal),
    enabled: stops.length > 0,
    pollIntervalMs: POLL_INTERVAL_MS,
    persist: true,
  });

  const restartRequest = useEffectEvent(async () => {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await state.refetch();
  });
  const requestSignature = stops
    .map((stop) => JSON.stringify(stop))
    .sort()
    .join();
  const previousSignature = useRef(requestSignature);
  useEffect(() => {
    const isChangeWhileEnabled =
      ![requestSignature, ''].includes(previousSignature.current) &&
      requestSignature !== '';
    previousSignature.current = requestSignature;
    if (isChangeWhileEnabled) void restartRequest();
  }, [requestSignature]);

  const packs = useOfflineBoards({
    stops,
    limit: ROW_LIMIT,
    enabled: hasFailed(state),
  });
  if (!packs) return state;
  const packEntries = packs.boards.map(
    (board) =>
      [
        board.stop.id,
        overlayLiveBoard(board, state.data?.[board.stop.id] ?? undefined) ??
          board,
      ] as const
  );
  return withFallbackData(state, {
    data: { ...state.data, ...Object.fromEntries(packEntries) },
    updatedAt: Math.max(state.updatedAt ?? 0, packs.updatedAt),
  });
}
