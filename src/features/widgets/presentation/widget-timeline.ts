import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { WidgetSnapshot } from '../domain/widget-snapshot';
import {
  buildWidgetContent,
  buildWidgetNotice,
  type WidgetContent,
} from './widget-content';

/** The time between entries grows with their distance from the update. */
const ENTRY_INTERVALS = [
  { untilMs: millisecondsInHour, intervalMs: millisecondsInMinute },
  { untilMs: 24 * millisecondsInHour, intervalMs: 5 * millisecondsInMinute },
  { untilMs: 72 * millisecondsInHour, intervalMs: 15 * millisecondsInMinute },
];

/** Entries times favourites. A widget extension has about 30 MB of memory for the whole timeline. */
export const MAX_TIMELINE_CONTENT_COUNT = 2400;

/** Building this many contents takes less than a frame. */
const CONTENT_BATCH_SIZE = 40;

export interface WidgetTimelineEntry {
  readonly time: number;
  /** One for each favourite: all widgets share a timeline, and each picks its stop. */
  readonly contents: readonly WidgetContent[];
  /** For a widget whose stop is not in `contents`. */
  readonly fallback: WidgetContent;
}

function listEntryTimes(startTime: number): number[] {
  const startMinute = startTime - (startTime % millisecondsInMinute);
  const times: number[] = [];
  let offsetMs = 0;
  for (const { untilMs, intervalMs } of ENTRY_INTERVALS) {
    for (; offsetMs < untilMs; offsetMs += intervalMs)
      times.push(startMinute + offsetMs);
  }
  return times;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Builds the entries that iOS shows while the app is closed. The last one asks
 * for an update. It works in batches, so that touches are handled meanwhile.
 */
export async function buildWidgetTimeline(
  snapshot: WidgetSnapshot
): Promise<WidgetTimelineEntry[]> {
  const { hasPlus, sources, updatedAt } = snapshot;
  const fallback = buildWidgetNotice(
    snapshot,
    hasPlus ? 'noFavourite' : 'plusRequired'
  );
  if (sources.length === 0)
    return [{ time: updatedAt, contents: [], fallback }];

  const maxEntryCount = Math.max(
    2,
    Math.floor(MAX_TIMELINE_CONTENT_COUNT / sources.length)
  );
  const times = listEntryTimes(updatedAt).slice(0, maxEntryCount);
  const endTime = times.pop() ?? updatedAt;
  const entriesPerBatch = Math.ceil(CONTENT_BATCH_SIZE / sources.length);

  const entries: WidgetTimelineEntry[] = [];
  for (const time of times) {
    const contents = sources.map(({ stopId }) =>
      buildWidgetContent(snapshot, stopId, time)
    );
    entries.push({ time, contents, fallback });
    if (entries.length % entriesPerBatch === 0) await yieldToEventLoop();
  }
  const outdatedNotice = buildWidgetNotice(snapshot, 'outdated');
  return [
    ...entries,
    { time: endTime, contents: [], fallback: outdatedNotice },
  ];
}
