import type { Line, Schemas } from '@/core/api/types';

import {
  decodePolyline,
  findUpperBound,
  locateOnPath,
  type MeasuredPath,
  measurePath,
  type PathPosition,
} from './path';

type TrackCall = Schemas['TrackCall'];

/** One run of a trip, prepared for {@link estimatePosition}. */
export interface Vehicle {
  /** Unique, although a trip can run on two service dates at once. */
  readonly id: string;
  readonly tripId: string;
  readonly serviceDate: string;
  readonly headsign: string;
  readonly line: Line;
  readonly path: MeasuredPath;
  readonly calls: readonly TrackCall[];
  /** For each call, its distance along `path`. */
  readonly stopDistances: readonly number[];
  /** Expected arrival and departure of each call in turn, in epoch ms. */
  readonly eventTimes: readonly number[];
}

export interface VehiclePosition extends PathPosition {
  /** The delay at the current or next stop; null without real-time data. */
  readonly delaySec: number | null;
}

/**
 * Feeds drop the stops that a vehicle has passed, so a departure without a delay
 * takes that of the next arrival. An event never precedes the one before it.
 */
function getEventTimes(calls: readonly TrackCall[]): number[] {
  const eventTimes: number[] = [];
  let latestSec = -Infinity;
  for (const [index, call] of calls.entries()) {
    const departureDelaySec =
      call.departureDelaySec ?? calls[index + 1]?.arrivalDelaySec;
    const arrivalSec = call.plannedArrival + (call.arrivalDelaySec ?? 0);
    const departureSec = call.plannedDeparture + (departureDelaySec ?? 0);
    latestSec = Math.max(latestSec, arrivalSec);
    eventTimes.push(latestSec * 1000);
    latestSec = Math.max(latestSec, departureSec);
    eventTimes.push(latestSec * 1000);
  }
  return eventTimes;
}

/** Decodes and measures each path once, so that a tick only searches. */
export function buildVehicles({
  lines,
  paths,
  tracks,
}: Schemas['TrackSet']): Vehicle[] {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  const geometries = paths.map(({ polyline, stopPointIndexes }) => {
    const path = measurePath(decodePolyline(polyline));
    const stopDistances = stopPointIndexes.map((i) => path.distances[i] ?? 0);
    return { path, stopDistances };
  });

  return tracks.flatMap((track) => {
    const line = linesById.get(track.lineId);
    const geometry = geometries[track.pathIndex];
    if (!line || !geometry) return [];
    return {
      id: `${track.serviceDate}/${track.tripId}`,
      tripId: track.tripId,
      serviceDate: track.serviceDate,
      headsign: track.headsign,
      line,
      path: geometry.path,
      calls: track.calls,
      stopDistances: geometry.stopDistances,
      eventTimes: getEventTimes(track.calls),
    };
  });
}

/**
 * Interpolates along the path between consecutive stop times.
 *
 * @param time - Epoch milliseconds.
 * @returns Null before the first call and after the last.
 */
export function estimatePosition(
  { path, calls, stopDistances, eventTimes }: Vehicle,
  time: number
): VehiclePosition | null {
  const nextEvent = findUpperBound(eventTimes, time);
  const startTime = eventTimes[nextEvent - 1];
  const endTime = eventTimes[nextEvent];
  if (startTime === undefined || endTime === undefined) return null;

  // During a dwell, both events belong to the same call.
  const nextCall = Math.floor(nextEvent / 2);
  const previousCall = Math.floor((nextEvent - 1) / 2);
  const start = stopDistances[previousCall] ?? 0;
  const end = stopDistances[nextCall] ?? start;
  const fraction = (time - startTime) / (endTime - startTime);
  const position = locateOnPath(path, start + (end - start) * fraction);
  if (!position) return null;

  const call = calls[nextCall];
  return {
    coordinate: position.coordinate,
    bearing: position.bearing,
    delaySec: call?.arrivalDelaySec ?? call?.departureDelaySec ?? null,
  };
}
