import type { Disruption, Schemas } from '@/core/api/types';

export type Period = Schemas['Period'];

/** Epoch milliseconds; both ends are inclusive. */
export interface TimeRange {
  readonly start: number;
  readonly end: number;
}

function hasEnded({ validTo }: Period, time: number): boolean {
  return validTo !== null && Date.parse(validTo) <= time;
}

export function hasStarted({ validFrom }: Period, time: number): boolean {
  return Date.parse(validFrom) <= time;
}

/** Returns the period in force at `time`, if any, and the later ones. */
export function listRemainingPeriods(
  { periods }: Disruption,
  time: number
): Period[] {
  return periods.filter((period) => !hasEnded(period, time));
}

export function isValidDuring(
  disruption: Disruption,
  { start, end }: TimeRange
): boolean {
  return listRemainingPeriods(disruption, start).some((period) =>
    hasStarted(period, end)
  );
}
