import type { Journey, Leg, Line, Schemas, Stop } from '@/core/api/types';

import {
  DRESDEN_HBF,
  getFixtureTime,
  LEIPZIG_HBF,
  POSTPLATZ,
  TRAM_11,
} from './api-fixtures';

export const REGIONAL_EXPRESS: Line = {
  id: 'rail-re50',
  shortName: 'RE50',
  mode: 'regional_rail',
  color: '#4A5561',
};

function buildEndpoint(stop: Stop): Schemas['LegEndpoint'] {
  return { ...stop, stopId: stop.id, platform: '2', plannedPlatform: '2' };
}

interface LegOptions {
  readonly from: Stop;
  readonly to: Stop;
  /** Departure and arrival, in minutes after the fixture time. */
  readonly minutes: readonly [number, number];
  /** A leg without a line is a walk. */
  readonly line?: Line;
}

export function buildLeg({ from, to, minutes, line }: LegOptions): Leg {
  return {
    type: line ? 'ride' : 'walk',
    lineId: line?.id ?? null,
    fromStopId: from.id,
    toStopId: to.id,
    from: buildEndpoint(from),
    to: buildEndpoint(to),
    depart: getFixtureTime(minutes[0]),
    arrive: getFixtureTime(minutes[1]),
    delaySec: null,
    arrivalDelaySec: null,
    distanceM: 280,
    minTransferSec: 0,
    tight: false,
    broken: false,
    ride: line && {
      tripId: `trip-${line.id}`,
      serviceDate: '2027-01-13',
      line,
      headsign: to.name,
      fromStopSequence: 1,
      toStopSequence: 3,
      stopCount: 2,
      cancelled: false,
      staySeated: false,
    },
  };
}

export const TRAM_LEG = buildLeg({
  from: POSTPLATZ,
  to: DRESDEN_HBF,
  minutes: [4, 10],
  line: TRAM_11,
});

export const TRAIN_LEG: Leg = {
  ...buildLeg({
    from: DRESDEN_HBF,
    to: LEIPZIG_HBF,
    minutes: [18, 109],
    line: REGIONAL_EXPRESS,
  }),
  transferGapSec: 480,
};

/** By default, a tram and a train from 08:06 to 09:51. */
export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  return {
    id: 'journey-1',
    legs: [TRAM_LEG, TRAIN_LEG],
    departTime: TRAM_LEG.depart,
    arriveTime: TRAIN_LEG.arrive,
    transfers: 1,
    ticketCovered: true,
    ...overrides,
  };
}
