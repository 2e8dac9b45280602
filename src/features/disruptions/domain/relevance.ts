import type { Disruption } from '@/core/api/types';

import { isValidDuring, listRemainingPeriods } from './validity';

/** The stops and lines that a rider uses. */
export interface DisruptionScope {
  readonly stopIds: readonly string[];
  readonly lineIds: readonly string[];
}

export const GROUP_NAMES = ['favourites', 'current', 'upcoming'] as const;

type GroupName = (typeof GROUP_NAMES)[number];

/** Matches by line. Only a disruption without lines matches by stop, so that a line filter hides other lines' notices. */
export function affectsScope(
  { lineIds, stopIds }: Disruption,
  scope: DisruptionScope
): boolean {
  return lineIds.length > 0
    ? lineIds.some((lineId) => scope.lineIds.includes(lineId))
    : stopIds.some((stopId) => scope.stopIds.includes(stopId));
}

/** Groups the disruptions that have not ended at `now`, keeping their order. */
export function groupDisruptions(
  disruptions: readonly Disruption[],
  favouriteScope: DisruptionScope,
  now: number
): Record<GroupName, Disruption[]> {
  const groups: Record<GroupName, Disruption[]> = {
    favourites: [],
    current: [],
    upcoming: [],
  };
  for (const disruption of disruptions) {
    if (listRemainingPeriods(disruption, now).length === 0) continue;
    if (affectsScope(disruption, favouriteScope)) {
      groups.favourites.push(disruption);
    } else if (isValidDuring(disruption, { start: now, end: now })) {
      groups.current.push(disruption);
    } else {
      groups.upcoming.push(disruption);
    }
  }
  return groups;
}
