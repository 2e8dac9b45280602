import { millisecondsInSecond } from 'date-fns/constants';

import type { Journey } from '@/core/api/types';

import { listRideLegs } from './journey';
import type { SearchTime } from './search';

interface AdjacentPages {
  readonly earlier: SearchTime;
  readonly later: SearchTime;
}

/**
 * Returns the searches for the journeys before and after `journeys`, or
 * undefined when none has a ride. A walk is possible at any time, so it bounds no page.
 */
export function getAdjacentPages(
  journeys: readonly Journey[]
): AdjacentPages | undefined {
  const scheduled = journeys.filter(
    (journey) => listRideLegs(journey).length > 0
  );
  if (scheduled.length === 0) return undefined;

  const arrivals = scheduled.map(({ arriveTime }) => Date.parse(arriveTime));
  const departures = scheduled.map(({ departTime }) => Date.parse(departTime));
  return {
    earlier: {
      time: Math.min(...arrivals) - millisecondsInSecond,
      arriveBy: true,
    },
    later: {
      time: Math.max(...departures) + millisecondsInSecond,
      arriveBy: false,
    },
  };
}
