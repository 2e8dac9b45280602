import type { Trip } from '@/core/api/types';
import { getExpectedTime } from '@/core/transit/countdown';

/** Returns the index of the first stop not yet left, or -1 after the last. */
export function findNextStopIndex({ stops }: Trip, now: number): number {
  return stops.findIndex(
    (stop) =>
      getExpectedTime(stop.plannedDeparture, stop.departureDelaySec) > now
  );
}
