import type { Board, Departure } from '@/core/api/types';
import { getExpectedTime } from '@/core/transit/countdown';

function isSameCall(first: Departure, second: Departure): boolean {
  return (
    first.tripId === second.tripId &&
    first.serviceDate === second.serviceDate &&
    first.stopSequence === second.stopSequence
  );
}

/**
 * Returns the live departures, followed by the timetable from where they end.
 * Either board may be missing.
 */
export function overlayLiveBoard(
  timetable: Board | undefined,
  live: Board | undefined
): Board | undefined {
  if (!timetable || !live) return live ?? timetable;
  const last = live.departures.at(-1);
  const liveUntil = last
    ? getExpectedTime(last.plannedTime, last.delaySec)
    : -Infinity;
  const laterDepartures = timetable.departures.filter(
    (departure) =>
      Date.parse(departure.plannedTime) > liveUntil &&
      !live.departures.some((other) => isSameCall(departure, other))
  );
  return { ...live, departures: [...live.departures, ...laterDepartures] };
}
