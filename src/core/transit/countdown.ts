import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export type CountdownValue =
  | { readonly kind: 'now' }
  | { readonly kind: 'minutes'; readonly minutes: number }
  | { readonly kind: 'clockTime' };

/** Returns the planned time plus the delay, in epoch milliseconds. */
export function getExpectedTime(
  plannedTime: string,
  delaySec: number | null
): number {
  return Date.parse(plannedTime) + (delaySec ?? 0) * 1000;
}

/** Applies the thresholds to the exact time left, then rounds to the nearest minute. */
export function getCountdown(
  expectedTime: number,
  now: number
): CountdownValue {
  const remainingMs = expectedTime - now;
  if (remainingMs < millisecondsInMinute) return { kind: 'now' };
  if (remainingMs >= millisecondsInHour) return { kind: 'clockTime' };
  return {
    kind: 'minutes',
    minutes: Math.min(59, Math.round(remainingMs / millisecondsInMinute)),
  };
}

/** Whether a row is due to disappear: 60 seconds after its expected time. */
export function hasDeparted(expectedTime: number, now: number): boolean {
  return now - expectedTime >= millisecondsInMinute;
}

/** Returns the delay to show, in whole minutes, or null for less than a minute. */
export function getDelayMinutes(delaySec: number | null): number | null {
  return delaySec !== null && delaySec >= 60 ? Math.floor(delaySec / 60) : null;
}
