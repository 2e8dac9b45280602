import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiFailure } from './api-failure';

/**
 * Returns the failure of the last finished request. A query without data drops
 * its error at each new attempt, which would blank the screen on every poll.
 */
export function useLastFailure(
  query: UseQueryResult<unknown, ApiFailure>,
  queryHash: string
): ApiFailure | undefined {
  const [last, setLast] = useState<{
    queryHash: string;
    failure: ApiFailure;
  }>();

  // An error from before the mount says nothing about the request under way.
  if (!query.isFetchedAfterMount) return undefined;
  if (query.error) {
    if (query.error !== last?.failure)
      setLast({ queryHash, failure: query.error });
    return query.error;
  }
  const hasData = query.data !== undefined && !query.isPlaceholderData;
  return !hasData && last?.queryHash === queryHash ? last.failure : undefined;
}
