import type { Schemas } from '@/core/api/types';
import { createSearchKey } from '@/features/stops/domain/search-key';

import { MODES_BY_PRIORITY } from './mode-groups';

export type NetworkLine = Schemas['NetworkLine'];

/** Pads numbers, so that line 2 sorts before line 11. */
function getSortKey({ mode, shortName }: NetworkLine): string {
  const name = shortName.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return `${MODES_BY_PRIORITY.indexOf(mode)}${name}`;
}

export function sortLines(lines: readonly NetworkLine[]): NetworkLine[] {
  return lines
    .map((line) => ({ line, key: getSortKey(line) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ line }) => line);
}

/** Returns the lines whose name or description contains `query`. */
export function filterLines(
  lines: readonly NetworkLine[],
  query: string
): NetworkLine[] {
  const queryKey = createSearchKey(query);
  return lines.filter(({ shortName, description }) =>
    createSearchKey(`${shortName} ${description}`).includes(queryKey)
  );
}
