import type { Journey } from '@/core/api/types';

import { getExpectedRange, listRideLegs, type RideLeg } from './journey';
import { CURRENT_LOCATION, type Endpoints } from './search';

interface OnwardSearch extends Endpoints {
  /** Epoch milliseconds. */
  readonly time: number;
}

function isUnusable({ broken, ride }: RideLeg): boolean {
  return broken || ride.cancelled;
}

/** Whether a ride is cancelled or can no longer be reached. */
export function isInterrupted(journey: Journey): boolean {
  return listRideLegs(journey).some(isUnusable);
}

/**
 * Returns the search from the end of the last usable ride of an interrupted
 * journey. Returns undefined for a rider who has not boarded by `now`.
 */
export function getOnwardSearch(
  journey: Journey,
  now: number
): OnwardSearch | undefined {
  const legs = listRideLegs(journey);
  const [firstLeg] = legs;
  const lastUsableLeg = legs[legs.findIndex(isUnusable) - 1];
  if (!firstLeg || !lastUsableLeg || now < getExpectedRange(firstLeg).start) {
    return undefined;
  }
  return {
    from: lastUsableLeg.toStopId,
    to: journey.legs.at(-1)?.to.stopId ?? CURRENT_LOCATION,
    time: Math.max(now, getExpectedRange(lastUsableLeg).end),
  };
}
