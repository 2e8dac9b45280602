import { FIXTURE_TIME, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { grantPlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

const BOARD_URL = `/stop/${POSTPLATZ.id}`;
const MINUTE_MS = 60_000;

async function openLoadedBoard(options = {}) {
  const app = await createTestApp(options);
  await app.renderRoute(BOARD_URL);
  await screen.findByText('Laubegast');
  return app;
}

async function openBoardWithFault(fault, options = {}) {
  const api = createFakeApi();
  api.setFault(fault, 'GET /departures');
  const app = await createTestApp({ api, ...options });
  await app.renderRoute(BOARD_URL);
  return app;
}

/** Loads the board in one run of the app and returns the options for a later run. */
async function prepareRestart(elapsedMs) {
  const adapters = { fileStorage: createMemoryStorage() };
  await openLoadedBoard({ adapters });
  await advanceTime(2000);
  await screen.unmount();
  return { adapters, now: FIXTURE_TIME + elapsedMs };
}

function countBoardRequests(app) {
  return app.api.requests.filter(
    (request) => request.route === 'GET /departures'
  ).length;
}

function setForeground(app, isForeground) {
  return act(async () =>
    app.services.core.deviceStatus.setState({ isForeground })
  );
}

describe.each([
  [
    'slow',
    { kind: 'delay', delayMs: 15_000 },
    'This is taking longer than usual',
  ],
  ['offline', { kind: 'fail' }, 'Offline — showing last update 08:02'],
  ['refused', { kind: 'refuse' }, 'Data temporarily unavailable'],
])('after a %s refresh', (_name, fault, message) => {
  let app;
  beforeEach(async () => {
    app = await openLoadedBoard();
    app.api.setFault(fault, 'GET /departures');
    await advanceTime(41_000);
  });

  test('a banner names the failure', () => {
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the last rows stay', () => {
    expect(screen.getAllByTestId('departure-row')).toHaveLength(3);
  });

  test('the rows lose their live mark', () => {
    expect(screen.queryByTestId('live-mark')).not.toBeOnTheScreen();
  });

  test('a successful retry removes the banner', async () => {
    app.api.setFault(null, 'GET /departures');
    await fireEvent.press(screen.getByText('Retry'));
    await advanceTime(100);
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });
});

test('a refused first request shows the failure and is not repeated before the next poll', async () => {
  const app = await openBoardWithFault({ kind: 'refuse' });
  await advanceTime(10_000);

  expect(screen.getByText('Data temporarily unavailable')).toBeOnTheScreen();
  expect(countBoardRequests(app)).toBe(1);
});

describe('a first response that takes 15 seconds', () => {
  let app;
  beforeEach(async () => {
    app = await openBoardWithFault({ kind: 'delay', delayMs: 15_000 });
    await advanceTime(11_000);
  });

  test('is reported as slow after ten seconds', () => {
    expect(
      screen.getByText('This is taking longer than usual')
    ).toBeOnTheScreen();
  });

  test('still arrives', async () => {
    await advanceTime(5000);
    expect(screen.getByText('Laubegast')).toBeOnTheScreen();
  });

  test('is replaced by a retry', async () => {
    app.api.setFault(null, 'GET /departures');
    await fireEvent.press(screen.getByText('Retry'));
    await advanceTime(100);
    expect(screen.getByText('Laubegast')).toBeOnTheScreen();
  });

  test('is replaced on return from the background', async () => {
    await setForeground(app, false);
    app.api.setFault(null, 'GET /departures');
    await setForeground(app, true);
    await advanceTime(100);
    expect(screen.getByText('Laubegast')).toBeOnTheScreen();
  });
});

test('a line chip filters the cached rows while offline', async () => {
  const app = await openLoadedBoard();
  app.api.setFault({ kind: 'fail' });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Tram 4' }));
  await advanceTime(100);

  expect(screen.getByTestId('departure-row')).toHaveTextContent(/Laubegast/);
});

test('a free user sees no rows after ten minutes offline', async () => {
  const app = await openLoadedBoard();
  app.api.setFault({ kind: 'fail' });
  await advanceTime(10.2 * MINUTE_MS);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a Plus user keeps the rows after ten minutes offline', async () => {
  const app = await openLoadedBoard();
  await grantPlus(app);
  app.api.setFault({ kind: 'fail' });
  await advanceTime(10.2 * MINUTE_MS);
  expect(screen.getByText('Zschertnitz')).toBeOnTheScreen();
});

test('after a restart the first render has the cached rows', async () => {
  await openBoardWithFault(
    { kind: 'delay', delayMs: 5000 },
    await prepareRestart(MINUTE_MS)
  );
  expect(screen.getByText('Laubegast')).toBeOnTheScreen();
});

test('after a restart a free user sees no rows older than ten minutes', async () => {
  await openBoardWithFault(
    { kind: 'fail' },
    await prepareRestart(11 * MINUTE_MS)
  );
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('the board refreshes every 30 seconds', async () => {
  const app = await openLoadedBoard();
  await advanceTime(61_000);
  expect(countBoardRequests(app)).toBe(3);
});

test('polling stops in the background', async () => {
  const app = await openLoadedBoard();
  await setForeground(app, false);
  await advanceTime(3 * MINUTE_MS);
  expect(countBoardRequests(app)).toBe(1);
});

test('polling stops behind another screen', async () => {
  const app = await openLoadedBoard();
  await fireEvent.press(screen.getByText('Laubegast'));
  await advanceTime(3 * MINUTE_MS);
  expect(countBoardRequests(app)).toBe(1);
});

test('the board refreshes at once on return to the foreground', async () => {
  const app = await openLoadedBoard();
  await setForeground(app, false);
  await advanceTime(5000);

  await setForeground(app, true);

  expect(countBoardRequests(app)).toBe(2);
});

test('a stop that left the timetable gets its own screen', async () => {
  await openBoardWithFault({
    kind: 'refuse',
    status: 404,
    code: 'stop_not_found',
  });
  expect(
    await screen.findByText('This stop is not in the current timetable.')
  ).toBeOnTheScreen();
});
