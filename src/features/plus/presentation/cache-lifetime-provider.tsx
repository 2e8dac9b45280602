import type { ReactElement, ReactNode } from 'react';

import { KeepsOldDataContext } from '@/core/api/use-server-query';

import { useHasPlus } from './use-plus';

/** Lifts the ten-minute limit on cached responses while Plus is active. */
export function CacheLifetimeProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  return (
    <KeepsOldDataContext value={useHasPlus()}>{children}</KeepsOldDataContext>
  );
}
