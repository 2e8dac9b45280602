import { millisecondsInMinute } from 'date-fns/constants';

import type { Journey, Leg, Schemas } from '@/core/api/types';
import { getBerlinDate } from '@/core/time/berlin-time';
import { getDelayMinutes, getExpectedTime } from '@/core/transit/countdown';
import type { TimeRange } from '@/features/disruptions/domain/validity';

export type Ride = Schemas['Ride'];
export type LegEndpoint = Schemas['LegEndpoint'];
export type RideLeg = Leg & { readonly ride: Ride };

export function isRideLeg(leg: Leg): leg is RideLeg {
  return leg.ride !== undefined;
}

export function listRideLegs({ legs }: Journey): RideLeg[] {
  return legs.filter(isRideLeg);
}

export function getRideLabel({ tripName, line }: Ride): string {
  return tripName ?? line.shortName;
}

export function getExpectedRange(leg: Leg): TimeRange {
  return {
    start: getExpectedTime(leg.depart, leg.delaySec),
    end: getExpectedTime(leg.arrive, leg.arrivalDelaySec),
  };
}

/** Returns the difference of the two clock times as shown, without seconds; at least 1. */
function getMinutesBetween({ start, end }: TimeRange): number {
  return Math.max(
    1,
    Math.floor(end / millisecondsInMinute) -
      Math.floor(start / millisecondsInMinute)
  );
}

export function getLegMinutes(leg: Leg): number {
  return getMinutesBetween(getExpectedRange(leg));
}

export function getJourneyMinutes({ departTime, arriveTime }: Journey): number {
  return getMinutesBetween({
    start: Date.parse(departTime),
    end: Date.parse(arriveTime),
  });
}

/** Returns the larger of the delays at boarding and alighting, or null under a minute. */
export function getLegDelayMinutes(leg: Leg): number | null {
  return getDelayMinutes(Math.max(leg.delaySec ?? 0, leg.arrivalDelaySec ?? 0));
}

/** Counts the stops at which the rider boards or alights at a platform of unknown access. */
export function countUnknownAccessStops(journey: Journey): number {
  const endpoints = listRideLegs(journey).flatMap((leg, index, legs) => [
    ...(leg.ride.staySeated ? [] : [leg.from]),
    ...(legs[index + 1]?.ride.staySeated ? [] : [leg.to]),
  ]);
  return new Set(
    endpoints
      .filter(({ stepFree }) => stepFree === 'unknown')
      .map(({ stopId }) => stopId)
  ).size;
}

/** Groups journeys by the Berlin date of their departure, keeping their order. */
export function groupJourneysByDate(
  journeys: readonly Journey[]
): Map<string, Journey[]> {
  const groups = new Map<string, Journey[]>();
  for (const journey of journeys) {
    const date = getBerlinDate(journey.departTime);
    groups.set(date, [...(groups.get(date) ?? []), journey]);
  }
  return groups;
}

export function hasRealtimeData(journey: Journey): boolean {
  return listRideLegs(journey).some(({ delaySec }) => delaySec !== null);
}
