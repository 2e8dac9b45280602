import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Board, Departure, Line, Schemas, Stop } from '@/core/api/types';
import { getBerlinDate } from '@/core/time/berlin-time';
import { hasDeparted } from '@/core/transit/countdown';

const modeSchema = z.enum([
  'tram',
  'bus',
  'regional_rail',
  'long_distance_rail',
  'suburban_rail',
  'ferry',
  'coach',
  'cableway',
]);
const stepFreeSchema = z.enum(['yes', 'no', 'unknown']);

const stopSchema: z.ZodType<Stop> = z.object({
  id: z.string(),
  name: z.string(),
  town: z.string(),
  lat: z.number(),
  lon: z.number(),
  areaIds: z.array(
    z.enum(['dresden', 'leipzig', 'chemnitz', 'upper-lusatia', 'vogtland'])
  ),
  isRailStation: z.boolean(),
  stepFree: stepFreeSchema,
  modes: z.array(modeSchema),
  importance: z.number(),
});

const lineSchema: z.ZodType<Line> = z.object({
  id: z.string(),
  shortName: z.string(),
  mode: modeSchema,
  color: z.string(),
});

/** The fields that many departures of a stop share. */
const variantSchema = z.object({
  lineId: z.string(),
  tripName: z.string().optional(),
  headsign: z.string(),
  direction: z.string(),
  platform: z.string().nullable(),
  stepFree: stepFreeSchema,
  stopSequence: z.number(),
  serviceDate: z.string(),
});

type Variant = z.infer<typeof variantSchema>;

/** `plannedTime` is in epoch milliseconds. */
type Call = [plannedTime: number, variantIndex: number, tripId: string];

function isCall(value: unknown): value is Call {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    typeof value[1] === 'number' &&
    typeof value[2] === 'string'
  );
}

// A busy stop has over 10,000 calls. `z.tuple` would block the UI while it checks them.
const callsSchema = z.custom<Call[]>(
  (value) => Array.isArray(value) && value.every(isCall)
);

/** A stop's timetable for seven days, in a fraction of the API response's size. */
export const packSchema = z.object({
  formatVersion: z.literal(1),
  stop: stopSchema,
  lines: z.array(lineSchema),
  validFrom: z.string(),
  validTo: z.string(),
  downloadedAt: z.number(),
  variants: z.array(variantSchema),
  /** By planned time. */
  calls: callsSchema,
});

export type Pack = z.infer<typeof packSchema>;

function toVariant(departure: Departure): Variant {
  return {
    lineId: departure.lineId,
    tripName: departure.tripName,
    headsign: departure.headsign,
    direction: departure.direction,
    platform: departure.platform,
    stepFree: departure.stepFree,
    stopSequence: departure.stopSequence,
    serviceDate: departure.serviceDate,
  };
}

export function createPack(
  response: Schemas['OfflinePack'],
  downloadedAt: number
): Pack {
  const { stop, lines, validFrom, validTo } = response;
  const variants: Variant[] = [];
  const variantIndexes = new Map<string, number>();

  const calls = response.departures.map((departure): Call => {
    const variant = toVariant(departure);
    const key = JSON.stringify(variant);
    const variantIndex = variantIndexes.get(key) ?? variants.push(variant) - 1;
    variantIndexes.set(key, variantIndex);
    return [Date.parse(departure.plannedTime), variantIndex, departure.tripId];
  });
  calls.sort(([firstTime], [secondTime]) => firstTime - secondTime);

  return {
    formatVersion: 1,
    stop,
    lines,
    validFrom,
    validTo,
    downloadedAt,
    variants,
    calls,
  };
}

/** A download time in the future means that the clock was wrong, so that pack is outdated too. */
export function isPackOutdated(downloadedAt: number, now: number): boolean {
  return now - downloadedAt > millisecondsInDay || downloadedAt > now;
}

export function hasPackExpired(
  { validTo }: Pick<Pack, 'validTo'>,
  now: number
): boolean {
  return getBerlinDate(now) > validTo;
}

interface PackQuery {
  readonly time: number;
  /** Empty for all lines. */
  readonly lineIds: readonly string[];
  readonly limit: number;
}

/** Finds, by binary search, the index of the first call that has not departed at `time`. */
function findFirstCallIndex(calls: readonly Call[], time: number): number {
  let low = 0;
  let high = calls.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (hasDeparted(calls[middle]?.[0] ?? Infinity, time)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the departures from `time` on, as the API would without real-time data. */
export function getPackBoard(
  pack: Pack,
  { time, lineIds, limit }: PackQuery
): Board {
  const departures: Departure[] = [];
  let index = findFirstCallIndex(pack.calls, time);
  while (departures.length < limit) {
    const call = pack.calls[index++];
    if (!call) break;
    const [plannedTime, variantIndex, tripId] = call;
    const variant = pack.variants[variantIndex];
    if (!variant) continue;
    if (lineIds.length > 0 && !lineIds.includes(variant.lineId)) continue;
    departures.push({
      ...variant,
      tripId,
      stopId: pack.stop.id,
      plannedTime: new Date(plannedTime).toISOString(),
      plannedPlatform: variant.platform,
      delaySec: null,
      cancelled: false,
    });
  }
  return { stop: pack.stop, lines: pack.lines, lifts: [], departures };
}
