import { router } from 'expo-router';

import type { Journey } from '@/core/api/types';

export function openJourneyMap({ id }: Journey): void {
  router.push({ pathname: '/journey-map', params: { id } });
}
