import { millisecondsInMinute } from 'date-fns/constants';

import type { Board, Departure, Line } from '@/core/api/types';
import { getBadgeRadius } from '@/core/components';
import { getReadableTextColor } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import {
  getDelayMinutes,
  getExpectedTime,
  hasDeparted,
} from '@/core/transit/countdown';
import { overlayLiveBoard } from '@/features/offline/domain/live-overlay';
import { getPackBoard, hasPackExpired } from '@/features/offline/domain/pack';

import type { WidgetSnapshot, WidgetSource } from '../domain/widget-snapshot';

export const WIDGET_ROW_COUNT = 4;
export const WIDGET_BADGE_SIZE = { width: 38, height: 21 } as const;

const LIVE_DATA_LIFETIME_MS = 10 * millisecondsInMinute;

export interface WidgetRow {
  readonly lineName: string;
  readonly badgeColor: string;
  readonly badgeTextColor: string;
  readonly badgeRadius: number;
  readonly headsign: string;
  /** The expected clock time, or the word for a cancellation. */
  readonly time: string;
  readonly timeColor: 'text' | 'warning' | 'danger';
}

/** What a layout draws. It holds no null, which the iOS widget's storage refuses. */
export interface WidgetContent {
  readonly stopId: string;
  readonly title: string;
  /** The time of the update; empty beside a message. */
  readonly status: string;
  readonly rows: readonly WidgetRow[];
  /** Replaces the rows unless it is empty. */
  readonly message: string;
  /** The link that a tap opens. */
  readonly url: string;
}

function buildRow(
  departure: Departure,
  line: Line,
  t: WidgetSnapshot['t']
): WidgetRow {
  const { plannedTime, delaySec, cancelled } = departure;
  const runningColor = getDelayMinutes(delaySec) === null ? 'text' : 'warning';
  return {
    lineName: line.shortName,
    badgeColor: line.color,
    badgeTextColor: getReadableTextColor(line.color),
    badgeRadius: getBadgeRadius(line.mode, WIDGET_BADGE_SIZE.height),
    headsign: departure.headsign,
    time: cancelled
      ? t('common:transit.cancelled')
      : formatClockTime(getExpectedTime(plannedTime, delaySec)),
    timeColor: cancelled ? 'danger' : runningColor,
  };
}

function getBoard(
  { pack, lineIds, liveBoard }: WidgetSource,
  time: number,
  updatedAt: number
): Board | undefined {
  const live =
    time - updatedAt <= LIVE_DATA_LIFETIME_MS ? liveBoard : undefined;
  // The overlay drops the timetable rows that the live board covers.
  const limit = WIDGET_ROW_COUNT + (live?.departures.length ?? 0);
  const timetable =
    pack && !hasPackExpired(pack, time)
      ? getPackBoard(pack, { time, lineIds, limit })
      : undefined;
  return overlayLiveBoard(timetable, live);
}

/** Builds a widget without a stop that shows the message `key`. */
export function buildWidgetNotice(
  { t }: WidgetSnapshot,
  key: 'plusRequired' | 'noFavourite' | 'outdated'
): WidgetContent {
  const url = key === 'plusRequired' ? 'bimmel:///plus' : 'bimmel:///';
  return {
    stopId: '',
    title: 'Bimmel',
    status: '',
    rows: [],
    message: t(`content.${key}`),
    url,
  };
}

/**
 * Builds what a widget shows at `time`, for both platforms and the preview.
 *
 * @param stopId - the widget's stop; undefined for the first favourite
 */
export function buildWidgetContent(
  snapshot: WidgetSnapshot,
  stopId: string | undefined,
  time: number
): WidgetContent {
  const { hasPlus, sources, updatedAt, t } = snapshot;
  if (!hasPlus) return buildWidgetNotice(snapshot, 'plusRequired');
  const source = sources.find(
    (candidate) => stopId === undefined || candidate.stopId === stopId
  );
  if (!source) return buildWidgetNotice(snapshot, 'noFavourite');

  const stop = {
    stopId: source.stopId,
    title: source.name,
    url: `bimmel:///stop/${encodeURIComponent(source.stopId)}`,
  };
  const board = getBoard(source, time, updatedAt);
  if (!board) return { ...buildWidgetNotice(snapshot, 'outdated'), ...stop };

  const departures = board.departures
    .filter(
      ({ plannedTime, delaySec }) =>
        !hasDeparted(getExpectedTime(plannedTime, delaySec), time)
    )
    .slice(0, WIDGET_ROW_COUNT);
  const rows = departures.flatMap((departure) => {
    const line = board.lines.find(({ id }) => id === departure.lineId);
    return line ? [buildRow(departure, line, t)] : [];
  });
  const isLive = departures.some(
    ({ delaySec, cancelled }) => delaySec !== null || cancelled
  );
  return {
    ...stop,
    status: t(isLive ? 'content.updated' : 'content.timetable', {
      time: formatClockTime(updatedAt),
    }),
    rows,
    message: rows.length === 0 ? t('content.noDepartures') : '',
  };
}
