import { router } from 'expo-router';

import type { Journey } from '@/core/api/types';
import type { CachedResponse } from '@/core/api/use-server-query';
import { useCoreServices } from '@/core/services/core-services';

import { getJourneyQueryKey } from '../../data/queries';

/** Returns a function that opens a journey's map without waiting for the server. */
export function useOpenJourneyMap(): (journey: Journey) => void {
  const { queryClient, clock } = useCoreServices();

  return (journey) => {
    queryClient.setQueryData<CachedResponse<Journey>>(
      getJourneyQueryKey(journey.id),
      { body: journey, fetchedAt: clock.now() }
    );
    router.push({ pathname: '/journey-map', params: { id: journey.id } });
  };
}
