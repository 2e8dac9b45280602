const MAX_ROW_HEIGHT = 96;
const MIN_ROW_COUNT = 5;
/** A row needs this many times its height in width for all its columns. */
const FULL_ROW_ASPECT_RATIO = 10;
const COMPACT_ROW_ASPECT_RATIO = 7;

export interface BoardLayout {
  readonly rowCount: number;
  /** The height of a row and of the header. Every size on the board is a fraction of it. */
  readonly rowHeight: number;
  /** The window is too narrow for the planned time and the platform. */
  readonly isCompact: boolean;
}

/** Divides a window into a header and as many whole rows as stay large. */
export function getBoardLayout(width: number, height: number): BoardLayout {
  const isCompact = width < height;
  const aspectRatio = isCompact
    ? COMPACT_ROW_ASPECT_RATIO
    : FULL_ROW_ASPECT_RATIO;
  const maxRowHeight = Math.min(MAX_ROW_HEIGHT, width / aspectRatio);
  const rowCount = Math.max(
    MIN_ROW_COUNT,
    Math.ceil(height / maxRowHeight) - 1
  );
  return { rowCount, rowHeight: height / (rowCount + 1), isCompact };
}
