import { router } from 'expo-router';

import type { Disruption } from '@/core/api/types';

export function openDisruption({ id, areaId }: Disruption): void {
  router.push({ pathname: '/disruption/[id]', params: { id, areaId } });
}
