import { millisecondsInMinute } from 'date-fns/constants';

import type { AreaId, Disruption } from '@/core/api/types';
import {
  type CachedResponse,
  type ServerState,
  useServerQuery,
} from '@/core/api/use-server-query';
import { useLiveSubscription } from '@/core/live/use-live-subscription';
import { useCoreServices } from '@/core/services/core-services';

function getQueryKey(areaId: AreaId): readonly string[] {
  return ['disruptions', areaId];
}

/** Polls an area's disruptions. Those in force come first, the most severe leading. */
export function useDisruptions(areaId: AreaId): ServerState<Disruption[]> {
  return useServerQuery({
    queryKey: getQueryKey(areaId),
    request: (api, signal) =>
      api
        .get('/disruptions', { query: { areaId }, signal })
        .map(({ disruptions }) => disruptions),
    pollIntervalMs: millisecondsInMinute,
    persist: true,
  });
}

/** Like {@link useDisruptions}, and also applies the server's pushes. */
export function useLiveDisruptions(areaId: AreaId): ServerState<Disruption[]> {
  const { queryClient, clock } = useCoreServices();
  useLiveSubscription(
    { areaId, disruptions: true },
    {
      onMessage: ({ disruptions: list }) => {
        if (!list) return;
        queryClient.setQueryData<CachedResponse<Disruption[]>>(
          getQueryKey(areaId),
          { body: list.disruptions, fetchedAt: clock.now() }
        );
      },
    }
  );
  return useDisruptions(areaId);
}
