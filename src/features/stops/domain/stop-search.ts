import type { AreaId, Stop } from '@/core/api/types';

import { createSearchKey, splitQuery } from './search-key';

export const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 25;

/** One point equals a doubling of a stop's importance. */
const POINTS = {
  wordStart: 6,
  wholeWord: 2,
  wholeName: 2,
  currentArea: 3,
  railStation: 1,
} as const;

export interface SearchEntry {
  readonly stop: Stop;
  /** The words of name and town, with a space before and after each, then the name's initials. */
  readonly key: string;
  readonly nameKey: string;
  readonly baseScore: number;
}

/** Returns "tu" for "technische universitat". */
function getInitials(nameKey: string): string {
  return nameKey.replace(/\B\w| /g, '');
}

export function buildSearchEntries(stops: readonly Stop[]): SearchEntry[] {
  const towns = new Set(stops.map((stop) => stop.town));
  const townKeys = new Map(
    [...towns].map((town) => [town, createSearchKey(town)])
  );
  return stops.map((stop) => {
    const nameKey = createSearchKey(stop.name);
    return {
      stop,
      key: ` ${nameKey} ${townKeys.get(stop.town)} ${getInitials(nameKey)}`,
      nameKey,
      baseScore:
        Math.log2(1 + stop.importance) +
        (stop.isRailStation ? POINTS.railStation : 0),
    };
  });
}

/** Returns a function that scores an entry containing all of `terms`. */
function createScorer(
  terms: readonly string[],
  areaId: AreaId
): (entry: SearchEntry) => number {
  const wordStarts = terms.map((term) => ` ${term}`);
  const wholeWords = terms.map((term) => ` ${term} `);
  const phrase = terms.join(' ');

  return ({ stop, key, nameKey, baseScore }) => {
    const score =
      baseScore + (stop.areaIds.includes(areaId) ? POINTS.currentArea : 0);
    if (!wordStarts.every((wordStart) => key.includes(wordStart))) return score;
    return (
      score +
      POINTS.wordStart +
      (wholeWords.every((word) => key.includes(word)) ? POINTS.wholeWord : 0) +
      (phrase.includes(nameKey) ? POINTS.wholeName : 0)
    );
  };
}

/** Returns the best stops whose name and town contain every term, in any order. */
export function searchStops(
  index: readonly SearchEntry[],
  query: string,
  areaId: AreaId
): Stop[] {
  const terms = splitQuery(query);
  if (query.trim().length < MIN_QUERY_LENGTH || terms.length === 0) return [];

  const getScore = createScorer(terms, areaId);
  const best: { stop: Stop; score: number }[] = [];
  for (const entry of index) {
    if (!terms.every((term) => entry.key.includes(term))) continue;
    const score = getScore(entry);
    if (score <= (best[MAX_RESULT_COUNT - 1]?.score ?? -Infinity)) continue;
    best.push({ stop: entry.stop, score });
    best.sort((a, b) => b.score - a.score).splice(MAX_RESULT_COUNT);
  }
  return best.map(({ stop }) => stop);
}
