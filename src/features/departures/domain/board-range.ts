export const BOARD_PAGE_SIZE = 20;
const MAX_ROW_COUNT = 100;

export interface BoardRange {
  /** RFC 3339; undefined for now. */
  readonly time?: string;
  readonly limit: number;
}

export const INITIAL_BOARD_RANGE: BoardRange = { limit: BOARD_PAGE_SIZE };

/** Adds a page to the range. A full range starts again at the time of its last row. */
export function extendBoardRange(
  range: BoardRange,
  lastRowTime: number
): BoardRange {
  return range.limit < MAX_ROW_COUNT
    ? { ...range, limit: range.limit + BOARD_PAGE_SIZE }
    : { time: new Date(lastRowTime).toISOString(), limit: BOARD_PAGE_SIZE };
}
