import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FailureCard, SkeletonList } from '@/core/components';

import { useStopServices } from './use-stops';

/** Stands in for a list of stops while the app has no stop index. */
export function StopCatalogPlaceholder(): ReactElement {
  const { failureKind, updateCatalog } = useStore(
    useStopServices().catalogStore
  );
  return failureKind ? (
    <FailureCard kind={failureKind} onRetry={updateCatalog} />
  ) : (
    <SkeletonList rowCount={3} />
  );
}
