import { millisecondsInMinute } from 'date-fns/constants';
import { useShallow } from 'zustand/react/shallow';

import type { LiftStatus, StopAccess } from '@/core/api/types';
import { type ServerState, useServerQuery } from '@/core/api/use-server-query';
import { useNowSelector } from '@/core/time/use-now';

import { type LiftSummary, summarizeLifts } from '../domain/lifts';

/** Loads a stop's lifts and the step-free status of its platforms. */
export function useStopAccess(
  stopId: string,
  { enabled = true } = {}
): ServerState<StopAccess> {
  return useServerQuery({
    queryKey: ['stop-access', stopId],
    request: (api, signal) =>
      api.get('/lifts', { query: { stationId: stopId }, signal }),
    pollIntervalMs: millisecondsInMinute,
    enabled,
  });
}

export function useLiftSummary(lifts: readonly LiftStatus[]): LiftSummary {
  return useNowSelector(useShallow((now) => summarizeLifts(lifts, now)));
}
