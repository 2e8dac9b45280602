import { millisecondsInMinute } from 'date-fns/constants';

import {
  estimateWalkMinutes,
  getDistanceMeters,
  type Position,
} from '@/core/geo/distance';

/** Nobody walks to a stop from further away. */
const MAX_WALK_MINUTES = 30;
const MAX_UNREACHABLE_ROW_SHARE = 0.25;

/** Returns the walking time in minutes, or undefined when it is unknown or too long. */
export function getWalkMinutes(
  position: Position | null,
  stop: Position | undefined
): number | undefined {
  if (!position || !stop) return undefined;
  const minutes = estimateWalkMinutes(getDistanceMeters(position, stop));
  return minutes <= MAX_WALK_MINUTES ? minutes : undefined;
}

/** Whether the countdown, in whole minutes as shown, is less than the walk. */
export function isUnreachable(
  expectedTime: number,
  walkMinutes: number | undefined,
  now: number
): boolean {
  return (
    walkMinutes !== undefined &&
    Math.round((expectedTime - now) / millisecondsInMinute) < walkMinutes
  );
}

/**
 * Returns `rowCount` consecutive rows. The first `unreachableCount` would fill the
 * board of a busy stop, so all but the last of them give way to later rows.
 */
export function selectVisibleRows<T>(
  rows: readonly T[],
  unreachableCount: number,
  rowCount: number
): T[] {
  const excessCount =
    unreachableCount - Math.floor(rowCount * MAX_UNREACHABLE_ROW_SHARE);
  const startIndex = Math.max(0, Math.min(excessCount, rows.length - rowCount));
  return rows.slice(startIndex, startIndex + rowCount);
}
