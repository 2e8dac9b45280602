import type {
  Board,
  Departure,
  Line,
  Stop,
  StopAccess,
  StopIndex,
  Trip,
  TripStop,
} from '@/core/api/types';

/** The time that all fixtures are relative to. */
export const FIXTURE_TIME = Date.parse('2027-01-13T08:02:00+01:00');

/** Returns the RFC 3339 time `minutes` after {@link FIXTURE_TIME}. */
export function getFixtureTime(minutes: number): string {
  return new Date(FIXTURE_TIME + minutes * 60_000).toISOString();
}

export const POSTPLATZ: Stop = {
  id: 'de:14612:37',
  name: 'Postplatz',
  town: 'Dresden',
  lat: 51.0508,
  lon: 13.7334,
  areaIds: ['dresden'],
  isRailStation: false,
  stepFree: 'yes',
  modes: ['tram', 'bus'],
  importance: 2000,
};

export function buildStop(overrides: Partial<Stop>): Stop {
  return { ...POSTPLATZ, ...overrides };
}

export const DRESDEN_HBF = buildStop({
  id: 'de:14612:28',
  name: 'Hauptbahnhof',
  lat: 51.0404,
  lon: 13.732,
  isRailStation: true,
  modes: ['regional_rail', 'tram'],
  importance: 3000,
});

export const LEIPZIG_HBF = buildStop({
  ...DRESDEN_HBF,
  id: 'de:14713:8010205',
  town: 'Leipzig',
  lat: 51.3455,
  lon: 12.3821,
  areaIds: ['leipzig'],
});

export const TRAM_2: Line = {
  id: 'tram-2',
  shortName: '2',
  mode: 'tram',
  color: '#EB5B2D',
};
export const TRAM_4: Line = {
  id: 'tram-4',
  shortName: '4',
  mode: 'tram',
  color: '#93C355',
};
export const TRAM_11: Line = {
  id: 'tram-11',
  shortName: '11',
  mode: 'tram',
  color: '#C2DDAF',
};

export function buildDeparture(overrides: Partial<Departure>): Departure {
  return {
    tripId: 'trip-4',
    serviceDate: '2027-01-13',
    stopSequence: 2,
    stopId: POSTPLATZ.id,
    lineId: TRAM_4.id,
    headsign: 'Laubegast',
    direction: '0',
    plannedTime: getFixtureTime(5),
    delaySec: null,
    cancelled: false,
    platform: '2',
    plannedPlatform: '2',
    stepFree: 'yes',
    ...overrides,
  };
}

export const BOARD: Board = {
  stop: POSTPLATZ,
  lines: [TRAM_2, TRAM_4, TRAM_11],
  lifts: [],
  departures: [
    buildDeparture({
      tripId: 'trip-2',
      lineId: TRAM_2.id,
      headsign: 'Gorbitz',
      plannedTime: getFixtureTime(3),
    }),
    buildDeparture({ delaySec: 120 }),
    buildDeparture({
      tripId: 'trip-11',
      lineId: TRAM_11.id,
      headsign: 'Zschertnitz',
      plannedTime: getFixtureTime(20),
      cancelled: true,
    }),
  ],
};

function buildTripStop(
  { id, name, town, lat, lon }: Stop,
  stopSequence: number,
  minutes: number
): TripStop {
  return {
    stopId: id,
    name,
    town,
    lat,
    lon,
    stopSequence,
    plannedArrival: getFixtureTime(minutes),
    plannedDeparture: getFixtureTime(minutes),
    arrivalDelaySec: 120,
    departureDelaySec: 120,
    skipped: false,
    platform: '2',
    plannedPlatform: '2',
    stepFree: 'yes',
  };
}

export const TRIP: Trip = {
  tripId: 'trip-4',
  serviceDate: '2027-01-13',
  line: TRAM_4,
  headsign: 'Laubegast',
  cancelled: false,
  stops: [
    buildTripStop(DRESDEN_HBF, 1, -5),
    buildTripStop(POSTPLATZ, 2, 5),
    buildTripStop(
      buildStop({ id: 'de:14612:5', name: 'Pirnaischer Platz' }),
      3,
      9
    ),
  ],
};

export const STOP_ACCESS: StopAccess = {
  lifts: [],
  stepFree: 'yes',
  platforms: [{ platform: '2', stepFree: 'yes' }],
  platformsCheckedAt: getFixtureTime(-60),
};

export const STOP_INDEX: StopIndex = {
  version: 'fixture',
  stops: [POSTPLATZ, DRESDEN_HBF, LEIPZIG_HBF],
};

export const DEFAULT_RESPONSES = {
  'GET /stops': STOP_INDEX,
  'GET /departures': BOARD,
  'POST /departures/batch': { boards: [BOARD], unknownStopIds: [] },
  'GET /trips': TRIP,
  'GET /lifts': STOP_ACCESS,
  'GET /disruptions': { disruptions: [] },
};
