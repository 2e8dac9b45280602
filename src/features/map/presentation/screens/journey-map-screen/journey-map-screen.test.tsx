import {
  DRESDEN_HBF,
  getFixtureTime,
  LEIPZIG_HBF,
  POSTPLATZ,
  TRAM_11,
} from '@dev/fakes/api-fixtures';
import { createMapTestApp } from '@dev/testing/map';
import { advanceTime } from '@dev/testing/render';
import { encode } from '@googlemaps/polyline-codec';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Stop } from '@/core/api/types';

const toEndpoint = (stop: Stop) => ({ ...stop, stopId: stop.id });
const TIMES = { depart: getFixtureTime(0), arrive: getFixtureTime(5) };
const RIDE = {
  tripId: 'trip-0',
  serviceDate: '2027-01-13',
  fromStopSequence: 2,
  toStopSequence: 5,
};
const JOURNEY = {
  id: 'journey-1',
  departTime: TIMES.depart,
  arriveTime: TIMES.arrive,
  legs: [
    { ...TIMES, from: toEndpoint(POSTPLATZ), to: toEndpoint(DRESDEN_HBF) },
    {
      ...TIMES,
      from: toEndpoint(DRESDEN_HBF),
      to: toEndpoint(LEIPZIG_HBF),
      ride: { ...RIDE, line: TRAM_11 },
    },
  ],
};
const PATH = {
  polyline: encode([
    [51, 13.7],
    [51.3, 13.3],
    [51.3, 12.4],
  ]),
  stopPointIndexes: [0, 2],
};

async function renderJourneyMap(prepareApi = (_: any) => {}) {
  const app = await createMapTestApp();
  app.api.setResponse('GET /journeys/detail', JOURNEY);
  app.api.setResponse('GET /trips/path', PATH);
  prepareApi(app.api);
  await app.renderRoute('/journey-map?id=journey-1');
  await advanceTime(200);
  await advanceTime(200);
  return {
    ...app,
    getPolyline: (id: string) =>
      app.getMapProps().polylines.find((line) => line.id === id),
  };
}

test("draws a ride along its section of the trip's path", async () => {
  const app = await renderJourneyMap();

  expect(app.getQueries('GET /trips/path')).toEqual([RIDE]);
  expect(app.getPolyline('leg-1').coordinates).toHaveLength(3);
});

test('draws a ride from stop to stop when its path is refused', async () => {
  const app = await renderJourneyMap((api) =>
    api.setFault({ kind: 'refuse' }, 'GET /trips/path')
  );

  expect(app.getPolyline('leg-1').coordinates).toMatchObject([
    DRESDEN_HBF,
    LEIPZIG_HBF,
  ]);
});

test('draws a walk dotted', async () => {
  const app = await renderJourneyMap();

  expect(app.getPolyline('leg-0/outline').isDotted).toBe(true);
});

test('centres the camera on a pressed leg', async () => {
  const app = await renderJourneyMap();
  await fireEvent.press(
    screen.getByLabelText('Walk from Dresden Postplatz to Dresden Hauptbahnhof')
  );

  expect(app.getMapProps().camera.center.lat).toBeCloseTo(51.0456, 3);
});

test('leaves the camera alone when the journey refreshes', async () => {
  const app = await renderJourneyMap();
  const { camera } = app.getMapProps();
  app.api.setResponse('GET /journeys/detail', {
    ...JOURNEY,
    arriveTime: getFixtureTime(9),
  });
  await advanceTime(31_000);

  expect(app.getMapProps().camera).toBe(camera);
});

test('says so when the journey has expired', async () => {
  await renderJourneyMap((api) =>
    api.setFault(
      { kind: 'refuse', status: 410, code: 'journey_expired' },
      'GET /journeys/detail'
    )
  );

  expect(
    screen.getByText('This journey is no longer in the timetable')
  ).toBeOnTheScreen();
});
