import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  useQuery,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/core/device/device-status';
import { useIsScreenFocused } from '@/core/navigation/screen-focus';
import { useCoreServices } from '@/core/services/core-services';
import { useNowSelector } from '@/core/time/use-now';

import type { ApiClient, ApiResult } from './api-client';
import type { ApiFailure, ApiFailureKind } from './api-failure';
import { awaitResponse } from './slow-response';
import { useLastFailure } from './use-last-failure';

export const POLL_INTERVAL_MS = 30_000;

const FREE_CACHE_LIFETIME_MS = 10 * millisecondsInMinute;
const LIVE_DATA_LIFETIME_MS = 2 * millisecondsInMinute;

/** True when the user may see cached responses older than ten minutes. */
export const KeepsOldDataContext = createContext(false);

/** What the query cache holds. `fetchedAt` comes from the injected clock. */
export interface CachedResponse<T> {
  readonly body: T;
  readonly fetchedAt: number;
}

type ServerStatus<T> =
  | { readonly status: 'loading'; readonly data: undefined }
  | { readonly status: 'ready'; readonly data: T }
  | { readonly status: ApiFailureKind; readonly data: T | undefined };

export type ServerState<T> = ServerStatus<T> & {
  /** When `data` arrived, in epoch milliseconds. */
  readonly updatedAt: number | undefined;
  readonly failure: ApiFailure | undefined;
  /** The real-time values in `data` may be outdated; hide the live mark. */
  readonly isStale: boolean;
  /** `data` belongs to the previous query key. */
  readonly isPlaceholder: boolean;
  readonly refetch: () => Promise<unknown>;
};

export interface ServerQueryOptions<T> {
  readonly queryKey: QueryKey;
  readonly request: (api: ApiClient, signal: AbortSignal) => ApiResult<T>;
  /** A disabled query sends no request and yields what the cache holds. */
  readonly enabled?: boolean;
  /** Polling pauses in the background and behind another screen. */
  readonly pollIntervalMs?: number;
  /** How long a response is reused without a new request. */
  readonly staleTimeMs?: number;
  /** Keeps the response across restarts. Only for small responses. */
  readonly persist?: boolean;
  /** Exempts data without times, such as shapes, from the ten-minute limit. */
  readonly neverExpires?: boolean;
  /** Keeps the previous key's data while the new key loads. */
  readonly keepsPreviousData?: boolean;
}

function resolveStatus<T>(
  data: T | undefined,
  failureKind: ApiFailureKind | undefined
): ServerStatus<T> {
  if (failureKind) return { status: failureKind, data };
  return data === undefined
    ? { status: 'loading', data: undefined }
    : { status: 'ready', data };
}

/**
 * Reads from the server. A failure keeps the last data for as long as it may be
 * shown. After ten seconds the status is `slow` while the request continues.
 */
export function useServerQuery<T>(
  options: ServerQueryOptions<T>
): ServerState<T> {
  const { queryApi, queryClient, slowQueriesStore, clock } = useCoreServices();
  const isOnline = useIsOnline();
  const keepsOldData = useContext(KeepsOldDataContext) || options.neverExpires;

  const queryHash = hashKey(options.queryKey);

  function markSlow(isSlow: boolean): void {
    const others = slowQueriesStore
      .getState()
      .filter((hash) => hash !== queryHash);
    slowQueriesStore.setState(isSlow ? [...others, queryHash] : others, true);
  }

  const query = useQuery<CachedResponse<T>, ApiFailure>({
    queryKey: options.queryKey,
    queryFn: async ({ signal }) => {
      const result = await awaitResponse(
        options.request(queryApi, signal),
        markSlow
      );
      if (result.isErr()) throw result.error;
      return { body: result.value, fetchedAt: clock.now() };
    },
    enabled: options.enabled ?? true,
    subscribed: useIsScreenFocused(),
    refetchInterval: options.pollIntervalMs,
    staleTime: options.staleTimeMs ?? 0,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    meta: { persist: options.persist },
  });

  const fetchedAt = query.data?.fetchedAt ?? Infinity;
  const isOld = useNowSelector(
    (now) => now - fetchedAt > LIVE_DATA_LIFETIME_MS
  );
  const isExpired = useNowSelector(
    (now) => now - fetchedAt > FREE_CACHE_LIFETIME_MS
  );

  const isSlow =
    useStore(slowQueriesStore, (hashes) => hashes.includes(queryHash)) &&
    query.isFetching;
  const failure = useLastFailure(query, queryHash);
  const requestFailureKind = isSlow ? 'slow' : failure?.kind;
  const failureKind = isOnline ? requestFailureKind : 'offline';
  const isSettled = query.isEnabled && !query.isFetching && !failureKind;
  const isOutdated = isExpired && !keepsOldData && !isSettled;
  // The previous key's data must not pass for the last data of this key.
  const isFailedPlaceholder =
    query.isPlaceholderData && failureKind !== undefined;
  const response = isOutdated || isFailedPlaceholder ? undefined : query.data;

  async function refetch(): Promise<unknown> {
    // Without data, the query would join the stalled request instead of replacing it.
    if (isSlow)
      await queryClient.cancelQueries({
        queryKey: options.queryKey,
        exact: true,
      });
    return query.refetch();
  }

  return {
    ...resolveStatus(response?.body, failureKind),
    updatedAt: response?.fetchedAt,
    failure,
    isStale: isOld || failureKind !== undefined,
    isPlaceholder: query.isPlaceholderData && !isFailedPlaceholder,
    refetch,
  };
}

export function hasFailed({ status }: ServerState<unknown>): boolean {
  return status !== 'loading' && status !== 'ready';
}

/** Gives a failed state other data to show under its banner. Any other state is unchanged. */
export function withFallbackData<T>(
  state: ServerState<T>,
  { data, updatedAt }: Pick<ServerState<T>, 'data' | 'updatedAt'>
): ServerState<T> {
  if (state.status === 'loading' || state.status === 'ready') return state;
  return { ...state, data, updatedAt };
}
