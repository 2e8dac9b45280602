import {
  BOARD,
  buildDeparture,
  getFixtureTime,
  POSTPLATZ,
} from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { grantPlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { createLocationProvider } from '@dev/testing/test-adapters';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { POLL_INTERVAL_MS } from '@/core/api/use-server-query';
import { getContrastRatio } from '@/core/theme';

import { BOARD_BACKGROUND, NIGHT_COLORS } from './_board-theme';

const ROUTE = 'GET /departures';
const FOUR_MINUTES_AWAY = { lat: POSTPLATZ.lat + 0.002, lon: POSTPLATZ.lon };

/** Answers with one new trip, five minutes from the time of the request. */
function buildRollingBoard() {
  const plannedTime = new Date(
    Date.now() + 5 * millisecondsInMinute
  ).toISOString();
  return {
    ...BOARD,
    departures: [buildDeparture({ tripId: plannedTime, plannedTime })],
  };
}

async function openBoard({ response = BOARD, fault = null, ...options } = {}) {
  const app = await createTestApp({
    api: createFakeApi({ [ROUTE]: response }),
    ...options,
  });
  app.api.setFault(fault, ROUTE);
  await grantPlus(app);
  await app.renderRoute(`/board/${POSTPLATZ.id}`);
  await advanceTime(100);
  return app;
}

function listRowLabels() {
  return screen
    .queryAllByTestId('board-departure')
    .map((row) => row.props['aria-label']);
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('a row shows the delay, the planned time, the platform and the countdown', async () => {
  await openBoard({
    response: { ...BOARD, departures: [buildDeparture({ delaySec: 120 })] },
  });

  expect(screen.getByTestId('board-departure')).toHaveTextContent(
    /4Laubegast\+2.*in 7 min/
  );
});

describe('walking time', () => {
  test('marks the departures that leave sooner', async () => {
    await openBoard({
      adapters: { locationProvider: createLocationProvider(FOUR_MINUTES_AWAY) },
    });

    expect(screen.getByText('4 min walk')).toBeVisible();
    expect(listRowLabels().map((label) => label.includes('too soon'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test.each([
    ['without the location permission', null],
    ['from another town', { lat: 51.34, lon: 12.38 }],
  ])('is hidden %s', async (_situation, position) => {
    await openBoard({
      adapters: { locationProvider: createLocationProvider(position) },
    });

    expect(screen.queryByText(/min walk/)).toBeNull();
  });
});

describe('filters', () => {
  test('a line chip leaves only that line', async () => {
    await openBoard();

    await pressButton('Board options');
    await fireEvent.press(screen.getByRole('checkbox', { name: /2$/ }));

    expect(listRowLabels()).toEqual([expect.stringContaining('Gorbitz')]);
  });

  test("a hidden direction leaves the line's other direction", async () => {
    const departures = [
      buildDeparture({}),
      buildDeparture({
        tripId: 'return',
        headsign: 'Weinböhla',
        plannedTime: getFixtureTime(6),
      }),
    ];
    await openBoard({ response: { ...BOARD, departures } });

    await pressButton('Board options');
    await fireEvent(
      screen.getByRole('switch', { name: 'Laubegast' }),
      'valueChange',
      false
    );

    expect(listRowLabels()).toEqual([expect.stringContaining('Weinböhla')]);
  });
});

describe('night mode', () => {
  test('starts by itself at 22:00', async () => {
    await openBoard({ now: Date.parse('2027-01-13T21:59:30+01:00') });
    expect(screen.getByTestId('board-day')).toBeVisible();

    await advanceTime(millisecondsInMinute);

    expect(screen.getByTestId('board-night')).toBeVisible();
  });

  test.each(['text', 'textMuted', 'highlight', 'warning', 'danger'])(
    'the colour %s reaches 4.5:1',
    (name) => {
      expect(
        getContrastRatio(NIGHT_COLORS[name], BOARD_BACKGROUND)
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});

describe('unattended', () => {
  test('recovers from an outage without a tap', async () => {
    const app = await openBoard({ fault: { kind: 'fail' } });
    expect(screen.getByText('You are offline')).toBeVisible();

    app.api.setFault(null, ROUTE);
    await advanceTime(POLL_INTERVAL_MS + 100);

    expect(listRowLabels()).toHaveLength(3);
  });

  test('keeps its rows during an outage and says how old they are', async () => {
    const app = await openBoard();

    app.api.setFault({ kind: 'fail' }, ROUTE);
    await advanceTime(POLL_INTERVAL_MS + 100);

    expect(
      screen.getByText('Offline — showing last update 08:02')
    ).toBeVisible();
    expect(listRowLabels()).toHaveLength(3);
  });

  test('crosses midnight', async () => {
    await openBoard({
      response: buildRollingBoard,
      now: Date.parse('2027-01-13T23:58:00+01:00'),
    });

    await advanceTime(10 * millisecondsInMinute + 1000);

    expect(screen.getByText('00:08')).toBeVisible();
    expect(listRowLabels()).toEqual([expect.stringContaining('in 5 minutes')]);
  });

  test('holds no more queries or timers after 40 minutes than after 10', async () => {
    const app = await openBoard({ response: buildRollingBoard });
    const countResources = () => [
      app.services.core.queryClient.getQueryCache().getAll().length,
      jest.getTimerCount(),
    ];
    await advanceTime(10 * millisecondsInMinute);
    const expectedCounts = countResources();

    await advanceTime(30 * millisecondsInMinute);

    expect(countResources()).toEqual(expectedCounts);
  });
});

test('says so when the stop has left the timetable', async () => {
  await openBoard({
    fault: { kind: 'refuse', status: 404, code: 'stop_not_found' },
  });

  expect(screen.getByText('This stop no longer exists')).toBeVisible();
});

describe('kiosk mode', () => {
  async function openBoardAndRecordCalls() {
    const calls = [];
    const kioskMode = {
      enter: async () => void calls.push('enter'),
      exit: async () => void calls.push('exit'),
      applyDefaultOrientation: async () => void calls.push('default'),
    };
    await openBoard({ adapters: { kioskMode } });
    return calls;
  }

  test('overrides the default orientation when a link opens the board', async () => {
    expect(await openBoardAndRecordCalls()).toEqual(['default', 'enter']);
  });

  test('ends when the board is left', async () => {
    const calls = await openBoardAndRecordCalls();

    await pressButton('Leave full screen');
    await advanceTime(100);

    expect(calls.at(-1)).toBe('exit');
  });
});
