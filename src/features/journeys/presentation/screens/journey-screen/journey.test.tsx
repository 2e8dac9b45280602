import {
  DRESDEN_HBF,
  getFixtureTime,
  STOP_ACCESS,
  TRAM_11,
  TRIP,
} from '@dev/fakes/api-fixtures';
import { buildDisruption } from '@dev/fakes/disruption-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import {
  buildJourney,
  REGIONAL_EXPRESS,
  TRAIN_LEG,
  TRAM_LEG,
} from '@dev/fakes/journey-fixtures';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

async function openJourney({
  tram = {},
  train = {},
  responses = {},
  faults = {},
} = {}) {
  const legs = [
    { ...TRAM_LEG, ...tram },
    { ...TRAIN_LEG, ...train },
  ];
  const app = await createTestApp({
    api: createFakeApi({
      'GET /journeys/detail': buildJourney({ legs }),
      ...responses,
    }),
  });
  Object.entries(faults).forEach(([route, fault]) =>
    app.api.setFault(fault, route)
  );
  await app.renderRoute('/journey?id=journey-1');
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

test('a ride expands to its intermediate stops', async () => {
  const ride = { ...TRAM_LEG.ride, intermediateStops: TRIP.stops.slice(2) };
  await openJourney({ tram: { ride } });
  expect(screen.queryByText('Pirnaischer Platz')).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: /^Tram 11 to/ }));

  expect(screen.getByText('Pirnaischer Platz')).toBeOnTheScreen();
});

test('a new delay appears while the screen is open', async () => {
  const app = await openJourney();
  const legs = [{ ...TRAM_LEG, delaySec: 180 }, TRAIN_LEG];
  app.api.setResponse('GET /journeys/detail', buildJourney({ legs }));

  await advanceTime(30_000);

  expect(screen.getByText('+3')).toBeOnTheScreen();
});

test('a cancelled ride offers other journeys', async () => {
  await openJourney({ tram: { ride: { ...TRAM_LEG.ride, cancelled: true } } });
  expect(
    screen.getByRole('button', { name: 'Show other journeys' })
  ).toBeOnTheScreen();
});

test('a journey that left the timetable is explained', async () => {
  const fault = { kind: 'refuse', status: 404, code: 'journey_expired' };
  await openJourney({ faults: { 'GET /journeys/detail': fault } });
  expect(screen.getByText(/no longer in the timetable/)).toBeOnTheScreen();
});

describe('a transfer', () => {
  test('shows its time', async () => {
    await openJourney();
    expect(screen.getByText('8 min to transfer')).toBeOnTheScreen();
  });

  test('that is broken names the next arrival', async () => {
    const nextConnectionArrival = getFixtureTime(169);
    await openJourney({
      train: { tight: true, broken: true, nextConnectionArrival },
    });
    expect(screen.getByTestId('transfer-note')).toHaveTextContent(
      /can no longer be made.*arrives at 10:51/
    );
  });

  test("names the next connection's day when that differs", async () => {
    const nextConnectionArrival = getFixtureTime(22 * 60);
    await openJourney({ train: { tight: true, nextConnectionArrival } });
    expect(screen.getByText(/on Thu 14 Jan at 06:02/)).toBeOnTheScreen();
  });

  test('in the same vehicle says to stay on board', async () => {
    await openJourney({
      train: { ride: { ...TRAIN_LEG.ride, staySeated: true } },
    });
    expect(screen.getByText(/Stay on board/)).toBeOnTheScreen();
  });
});

describe('access', () => {
  test("is read with the stop's row", async () => {
    await openJourney();
    expect(
      screen.getByLabelText(/^Postplatz, Dresden · Step-free/)
    ).toBeOnTheScreen();
  });

  test('shows a lift that is out of service', async () => {
    const lift = { state: 'inactive', checkedAt: getFixtureTime(-1) };
    const respond = ({ query }) => ({
      ...STOP_ACCESS,
      lifts: query.stationId === DRESDEN_HBF.id ? [lift] : [],
    });
    await openJourney({ responses: { 'GET /lifts': respond } });
    expect(screen.getAllByText('1 lift out of service')).toHaveLength(2);
  });

  test('calls lifts unknown when their request fails', async () => {
    await openJourney({ faults: { 'GET /lifts': { kind: 'refuse' } } });
    expect(screen.getAllByText(/Lift status unknown/)).toHaveLength(3);
  });
});

describe("a line's disruption", () => {
  function openWithDisruption(options) {
    const disruptions = [buildDisruption(options)];
    return openJourney({ responses: { 'GET /disruptions': { disruptions } } });
  }

  test('is shown when it starts during the ride', async () => {
    const validFrom = getFixtureTime(60);
    await openWithDisruption({ lines: [REGIONAL_EXPRESS], validFrom });
    expect(screen.getByText('Diversion')).toBeOnTheScreen();
  });

  test('is hidden when it starts after the ride', async () => {
    await openWithDisruption({
      lines: [TRAM_11],
      validFrom: getFixtureTime(60),
    });
    expect(screen.queryByText('Diversion')).toBeNull();
  });
});

describe('sharing', () => {
  afterEach(() => jest.restoreAllMocks());

  test('sends the journey as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openJourney({ tram: { arrivalDelaySec: 120 } });

    await fireEvent.press(screen.getByLabelText('Share journey'));

    expect(share.mock.calls[0][0].message.split('\n')).toEqual([
      'Dresden Postplatz → Leipzig Hauptbahnhof',
      'Wed 13 Jan, 08:06 – 09:51 (1 h 45)',
      '',
      'Tram 11 to Hauptbahnhof',
      '08:06 Dresden Postplatz · Platform 2',
      '08:12 (+2) Dresden Hauptbahnhof · Platform 2',
      '',
      'RE50 to Hauptbahnhof',
      '08:20 Dresden Hauptbahnhof · Platform 2',
      '09:51 Leipzig Hauptbahnhof · Platform 2',
    ]);
  });

  test('reports a failure', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity.'));
    await openJourney();

    await fireEvent.press(screen.getByLabelText('Share journey'));

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});
