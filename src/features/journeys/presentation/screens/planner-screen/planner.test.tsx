import {
  getFixtureTime,
  LEIPZIG_HBF,
  POSTPLATZ,
} from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { buildJourney, TRAIN_LEG, TRAM_LEG } from '@dev/fakes/journey-fixtures';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { createLocationProvider } from '@dev/testing/test-adapters';
import { act, fireEvent, screen } from '@testing-library/react-native';

const POSITION = { lat: 51.051234, lon: 13.731789 };

async function openPlanner({
  params = `from=${POSTPLATZ.id}&to=${LEIPZIG_HBF.id}`,
  journeys = [buildJourney()],
  position = null,
  fault = null,
} = {}) {
  const app = await createTestApp({
    api: createFakeApi({ 'GET /journeys': { journeys } }),
    adapters: { locationProvider: createLocationProvider(position) },
  });
  app.api.setFault(fault, 'GET /journeys');
  await app.renderRoute(`/journeys?${params}`);
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

function getLastQuery(app) {
  return app.api.requests.findLast(({ route }) => route === 'GET /journeys')
    ?.query;
}

async function readStoredCache(app) {
  await advanceTime(2000);
  return app.services.core.fileStorage.getItem('query-cache');
}

async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

describe('an option', () => {
  test('reads as one sentence', async () => {
    await openPlanner();
    expect(
      screen.getByLabelText(
        'From 08:06 to 09:51, 105 minutes, Tram 11, RE50, Leave in 4 min, 1 transfer'
      )
    ).toBeOnTheScreen();
  });

  test('names its delayed ride', async () => {
    const legs = [{ ...TRAM_LEG, delaySec: 120 }, TRAIN_LEG];
    await openPlanner({ journeys: [buildJourney({ legs })] });
    expect(screen.getByText('Tram 11: +2 min')).toBeOnTheScreen();
  });

  test('has no coverage chip without the ticket', async () => {
    await openPlanner();
    expect(screen.getByTestId('journey-card')).not.toHaveTextContent(
      /covered/i
    );
  });

  test('counts down while the planner is open', async () => {
    await openPlanner();
    await advanceTime(120_000);
    expect(screen.getByText(/Leave in 2 min/)).toBeOnTheScreen();
  });

  test('that arrives after midnight names the day', async () => {
    const arriveTime = getFixtureTime(17 * 60);
    await openPlanner({ journeys: [buildJourney({ arriveTime })] });
    expect(screen.getByText(/Arrives Thu 14 Jan/)).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('swaps origin and destination', async () => {
    const app = await openPlanner();
    await pressControl('button', 'Swap start and destination');
    expect(getLastQuery(app)).toMatchObject({
      from: LEIPZIG_HBF.id,
      to: POSTPLATZ.id,
    });
  });

  test('searches for step-free journeys', async () => {
    const app = await openPlanner();
    await pressControl('checkbox', 'Step-free');
    expect(getLastQuery(app).stepFreeOnly).toBe(true);
  });

  test('arrives in an hour when no time was chosen', async () => {
    const app = await openPlanner();
    await pressControl('button', 'Leave now');
    await pressControl('tab', 'Arrive by');
    expect(getLastQuery(app)).toMatchObject({
      arriveBy: true,
      time: getFixtureTime(60),
    });
  });

  test('lists the latest option first for an arrival time', async () => {
    const later = buildJourney({ id: 'later', departTime: getFixtureTime(14) });
    await openPlanner({ journeys: [buildJourney(), later] });
    await pressControl('button', 'Leave now');
    await pressControl('tab', 'Arrive by');
    expect(screen.getAllByTestId('journey-card')[0]).toHaveTextContent(
      /^08:16/
    );
  });

  test('closes its stop search when the tab is left', async () => {
    await openPlanner({ params: '' });
    await pressControl('button', 'To: Where to?');
    await pressControl('tab', 'More');
    await pressControl('tab', 'Journeys');
    expect(screen.queryByTestId('endpoint-search')).not.toBeOnTheScreen();
  });

  test('returns to the first page when a filter changes', async () => {
    const app = await openPlanner();
    await pressControl('button', 'Later');
    await pressControl('checkbox', 'Step-free');
    expect(getLastQuery(app).time).toBeUndefined();
  });

  test('keeps the filters on a later page', async () => {
    const app = await openPlanner();
    await pressControl('checkbox', 'Deutschlandticket only');
    await pressControl('button', 'Later');
    expect(getLastQuery(app)).toMatchObject({
      ticketCoveredOnly: true,
      time: '2027-01-13T07:06:01.000Z',
    });
  });
});

describe('the location', () => {
  const params = `to=${LEIPZIG_HBF.id}`;

  test('is the default origin, rounded', async () => {
    const app = await openPlanner({ params, position: POSITION });
    expect(getLastQuery(app).from).toBe('51.0512,13.7318');
  });

  async function moveDevice(app) {
    const position = { lat: 51.06, lon: 13.74 };
    await act(() =>
      app.services.core.locationStore.setState({
        location: { status: 'available', position },
      })
    );
    await advanceTime(100);
  }

  test('refreshes the options when it changes', async () => {
    const app = await openPlanner({ params, position: POSITION });
    await moveDevice(app);
    expect(getLastQuery(app).from).toBe('51.0600,13.7400');
  });

  test('keeps the options when it changes without a connection', async () => {
    const app = await openPlanner({ params, position: POSITION });
    app.api.setFault({ kind: 'fail' });
    await moveDevice(app);
    await advanceTime(5000);
    expect(screen.getByTestId('journey-card')).toBeOnTheScreen();
  });

  test('does not reach the stored cache', async () => {
    const app = await openPlanner({ params, position: POSITION });
    expect(await readStoredCache(app)).not.toContain('journey-1');
  });

  test('is explained when it is denied', async () => {
    await openPlanner({ params });
    await pressControl('button', 'From: Where from?');
    await pressControl('button', 'My location');
    expect(
      screen.getByRole('button', { name: 'Enable location' })
    ).toBeOnTheScreen();
  });
});

describe('without options', () => {
  test('the same stop twice is explained', async () => {
    await openPlanner({ params: `from=${POSTPLATZ.id}&to=${POSTPLATZ.id}` });
    expect(
      screen.getByText('Start and destination are the same')
    ).toBeOnTheScreen();
  });

  test.each([
    ['same_stop', 'Start and destination are the same'],
    ['date_outside_timetable', 'There is no timetable for this date'],
    ['no_stop_nearby', 'There is no stop near you'],
    ['stop_not_found', 'A stop is no longer in the timetable'],
    ['overloaded', 'Data temporarily unavailable'],
  ])('the error code %s shows "%s"', async (code, expected) => {
    await openPlanner({ fault: { kind: 'refuse', code } });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('an empty result is explained', async () => {
    await openPlanner({ journeys: [] });
    expect(screen.getByText('No journey found')).toBeOnTheScreen();
  });

  test('an empty result offers to turn off the filters', async () => {
    const app = await openPlanner({ journeys: [] });
    await pressControl('checkbox', 'Step-free');
    await pressControl('button', 'Turn off filters');
    expect(getLastQuery(app).stepFreeOnly).toBe(false);
  });
});

describe('offline', () => {
  async function openOfflinePlanner() {
    const app = await openPlanner();
    app.api.setFault({ kind: 'fail' });
    await act(() =>
      app.services.core.deviceStatus.setState({ isOnline: false })
    );
  }

  test('the options stay under a banner', async () => {
    await openOfflinePlanner();
    expect(screen.getByText(/showing last update 08:02/)).toBeOnTheScreen();
    expect(screen.getByTestId('journey-card')).toBeOnTheScreen();
  });

  test('the options between two stops are stored for a restart', async () => {
    expect(await readStoredCache(await openPlanner())).toContain('journey-1');
  });

  test("an option's detail still opens", async () => {
    await openOfflinePlanner();
    await pressControl('button', /^From 08:06/);
    expect(screen.getByTestId('journey-timeline')).toBeOnTheScreen();
  });
});
