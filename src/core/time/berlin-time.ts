import { millisecondsInHour } from 'date-fns/constants';

/** A wall-clock time in Europe/Berlin. `month` is 1 to 12. */
export interface BerlinTime {
  readonly year: number;
  readonly month: number;
  readonly day: number;
  readonly hour: number;
  readonly minute: number;
}

export const TIME_ZONE = 'Europe/Berlin';

/** Returns 01:00 UTC on the last Sunday of `month`, when EU clocks change. */
function getClockChangeTime(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0, 1));
  return lastDay.setUTCDate(lastDay.getUTCDate() - lastDay.getUTCDay());
}

// Computed from the EU rule because time zone libraries need Intl features
// that Hermes lacks.
function getOffsetMs(time: number): number {
  const year = new Date(time).getUTCFullYear();
  const isSummerTime =
    time >= getClockChangeTime(year, 3) && time < getClockChangeTime(year, 10);
  return (isSummerTime ? 2 : 1) * millisecondsInHour;
}

/** Returns a date whose UTC fields hold the Berlin wall clock at `time`. */
function shiftToBerlin(time: number | string): Date {
  const epochMs = new Date(time).getTime();
  return new Date(epochMs + getOffsetMs(epochMs));
}

export function toBerlinTime(time: number | string): BerlinTime {
  const shifted = shiftToBerlin(time);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** Returns epoch milliseconds. Fields may overflow: `day + 1` is the next day. */
export function fromBerlinTime({
  year,
  month,
  day,
  hour,
  minute,
}: BerlinTime): number {
  const wallClock = Date.UTC(year, month - 1, day, hour, minute);
  return wallClock - getOffsetMs(wallClock - 2 * millisecondsInHour);
}

/** Returns the Berlin date as `YYYY-MM-DD`. */
export function getBerlinDate(time: number | string): string {
  return shiftToBerlin(time).toISOString().slice(0, 10);
}

/** Returns the Berlin time as `HH:MM`. */
export function formatClockTime(time: number | string): string {
  return shiftToBerlin(time).toISOString().slice(11, 16);
}
