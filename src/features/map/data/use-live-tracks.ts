import { useEffect, useEffectEvent, useState } from 'react';

import type { AreaId, Bounds, Mode, Schemas } from '@/core/api/types';
import {
  type CachedResponse,
  POLL_INTERVAL_MS,
  type ServerState,
  useServerQuery,
} from '@/core/api/use-server-query';
import { useLiveSubscription } from '@/core/live/use-live-subscription';
import { useCoreServices } from '@/core/services/core-services';

import { snapBounds } from '../domain/viewport';

type TrackSet = Schemas['TrackSet'];

/**
 * Returns the running trips around `viewBounds`. They arrive over the
 * WebSocket; while that is down, they are polled over HTTP.
 */
export function useLiveTracks(
  areaId: AreaId,
  viewBounds: Bounds,
  modes: Mode[]
): ServerState<TrackSet> {
  const { queryClient, clock } = useCoreServices();
  const [isConnected, setIsConnected] = useState(false);
  const bounds = snapBounds(viewBounds);
  const boundsText = [
    bounds.west,
    bounds.south,
    bounds.east,
    bounds.north,
  ].join();
  const modesText = modes.join();
  // The key omits the viewport, so that panning does not fill the cache.
  const queryKey = ['vehicles', areaId];

  const state = useServerQuery({
    queryKey,
    request: (api, signal) =>
      api.get('/vehicles', {
        query: { areaId, bounds: boundsText, modes },
        signal,
      }),
    enabled: !isConnected,
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  const refetchUnlessConnected = useEffectEvent(() => {
    if (!isConnected) void state.refetch();
  });
  useEffect(() => refetchUnlessConnected(), [boundsText, modesText]);

  useLiveSubscription(
    { areaId, vehicles: { bounds, modes } },
    {
      onMessage: ({ vehicles, error }) => {
        if (error) setIsConnected(false);
        if (!vehicles) return;
        setIsConnected(true);
        // A slower HTTP response must not replace this one.
        void queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<CachedResponse<TrackSet>>(queryKey, {
          body: vehicles,
          fetchedAt: clock.now(),
        });
      },
      onDisconnect: () => setIsConnected(false),
    }
  );

  return state;
}
