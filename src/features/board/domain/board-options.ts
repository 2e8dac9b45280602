import { z } from 'zod';

import type { Departure } from '@/core/api/types';
import { toBerlinTime } from '@/core/time/berlin-time';

export const NIGHT_MODES = ['off', 'auto', 'on'] as const;

export type NightMode = (typeof NIGHT_MODES)[number];

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

export function isNightModeActive(mode: NightMode, now: number): boolean {
  if (mode !== 'auto') return mode === 'on';
  const { hour } = toBerlinTime(now);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

export const boardFilterSchema = z.object({
  /** Empty for all lines. */
  lineIds: z.array(z.string()).readonly(),
  /** Keys from {@link getDirectionKey}. Hidden ones are stored, so that a diversion's new destination shows. */
  hiddenDirections: z.array(z.string()).readonly(),
});

export type BoardFilter = Readonly<z.infer<typeof boardFilterSchema>>;

export const NO_FILTER: BoardFilter = { lineIds: [], hiddenDirections: [] };

/** A direction is a line and its destination: many feeds omit `direction`, or swap it between releases. */
export function getDirectionKey({ lineId, headsign }: Departure): string {
  return `${lineId},${headsign}`;
}

export function isDirectionShown(
  filter: BoardFilter,
  departure: Departure
): boolean {
  return !filter.hiddenDirections.includes(getDirectionKey(departure));
}

export function toggleDirection(
  filter: BoardFilter,
  departure: Departure
): BoardFilter {
  const key = getDirectionKey(departure);
  const otherKeys = filter.hiddenDirections.filter(
    (hiddenKey) => hiddenKey !== key
  );
  return {
    ...filter,
    hiddenDirections: isDirectionShown(filter, departure)
      ? [...otherKeys, key]
      : otherKeys,
  };
}
