import { useMemo } from 'react';

import { useStopCatalog } from '@/features/stops';

import { buildStopTree, type StopTree } from '../../domain/stop-tree';

export function useStopTree(): StopTree {
  const { stops } = useStopCatalog();
  return useMemo(() => buildStopTree(stops), [stops]);
}
