import type { Board, Departure, Line } from '@/core/api/types';
import { getExpectedTime } from '@/core/transit/countdown';

export interface BoardRow {
  readonly key: string;
  readonly departure: Departure;
  readonly line: Line;
  /** Epoch milliseconds. */
  readonly expectedTime: number;
}

/** Returns the board's rows on the lines of `lineFilter`, or on all lines if it is empty. */
export function listBoardRows(
  board: Board,
  lineFilter: readonly string[]
): BoardRow[] {
  const linesById = new Map(board.lines.map((line) => [line.id, line]));
  return board.departures.flatMap((departure) => {
    const line = linesById.get(departure.lineId);
    if (!line || (lineFilter.length > 0 && !lineFilter.includes(line.id)))
      return [];
    return {
      key: `${departure.tripId}/${departure.serviceDate}/${departure.stopSequence}`,
      departure,
      line,
      expectedTime: getExpectedTime(departure.plannedTime, departure.delaySec),
    };
  });
}

export function toggleLine(
  lineFilter: readonly string[],
  lineId: string
): string[] {
  return lineFilter.includes(lineId)
    ? lineFilter.filter((id) => id !== lineId)
    : [...lineFilter, lineId];
}

export function hasPlatformChanged({
  platform,
  plannedPlatform,
}: Departure): boolean {
  return (
    platform !== null &&
    plannedPlatform !== null &&
    platform !== plannedPlatform
  );
}
