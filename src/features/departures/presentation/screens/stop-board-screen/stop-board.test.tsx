import {
  BOARD,
  buildDeparture,
  getFixtureTime,
  POSTPLATZ,
  TRAM_2,
  TRAM_4,
} from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import * as lineBadge from '@/core/components/line-badge';

async function openBoard(response = BOARD) {
  const app = await createTestApp({
    api: createFakeApi({ 'GET /departures': response }),
  });
  await app.renderRoute(`/stop/${POSTPLATZ.id}`);
  await screen.findByRole('checkbox', { name: 'All' });
  return app;
}

function getLastQuery(app) {
  return app.api.requests.findLast(
    (request) => request.route === 'GET /departures'
  ).query;
}

/** Responds with as many rows as the request asks for, one a minute. */
function createFullBoard({ query }) {
  const departures = Array.from({ length: query.limit }, (_, index) =>
    buildDeparture({
      tripId: `trip-${index}`,
      plannedTime: getFixtureTime(index + 1),
    })
  );
  return { ...BOARD, departures };
}

test('a row reads as one sentence', async () => {
  await openBoard();
  expect(
    screen.getByLabelText(
      'Tram 4 to Laubegast in 7 minutes, 2 minutes late, Platform 2'
    )
  ).toBeOnTheScreen();
});

test('only rows with real-time data have the live mark', async () => {
  await openBoard({
    ...BOARD,
    departures: [
      buildDeparture({ delaySec: 0 }),
      buildDeparture({ tripId: 'other' }),
    ],
  });
  expect(screen.getAllByTestId('live-mark')).toHaveLength(1);
});

test('a changed platform shows beside the planned one', async () => {
  await openBoard({
    ...BOARD,
    departures: [buildDeparture({ platform: '5', plannedPlatform: '3' })],
  });
  expect(screen.getByText('08:07 · Platform 5 3')).toBeOnTheScreen();
});

test('a departure on another day names its weekday', async () => {
  await openBoard({
    ...BOARD,
    departures: [buildDeparture({ plannedTime: '2027-01-14T04:30:00+01:00' })],
  });
  expect(screen.getByText('Thu 04:30')).toBeOnTheScreen();
});

test('countdowns advance while the board stays open', async () => {
  await openBoard();
  await advanceTime(180_000);
  expect(screen.getByText('in 4 min')).toBeOnTheScreen();
});

test('a row disappears a minute after its expected time', async () => {
  await openBoard();
  await advanceTime(240_000);
  expect(screen.queryByText('Gorbitz')).not.toBeOnTheScreen();
});

test('a tick re-renders only the row whose countdown changed', async () => {
  const departures = [
    buildDeparture({ plannedTime: getFixtureTime(5.7) }),
    buildDeparture({
      tripId: 'other',
      lineId: TRAM_2.id,
      plannedTime: getFixtureTime(9),
    }),
  ];
  const renderBadge = jest.spyOn(lineBadge, 'LineBadge');
  await openBoard({ ...BOARD, departures });
  await advanceTime(1000);
  renderBadge.mockClear();

  await advanceTime(20_000);

  expect(renderBadge.mock.calls.map(([props]) => props.line.id)).toEqual([
    TRAM_4.id,
  ]);
  renderBadge.mockRestore();
});

test('arrivals name their origin', async () => {
  await openBoard(({ query }) =>
    query.type === 'arrivals'
      ? { ...BOARD, departures: [buildDeparture({ origin: 'Weinböhla' })] }
      : BOARD
  );
  await fireEvent.press(screen.getByRole('tab', { name: 'Arrivals' }));
  expect(await screen.findByText('from Weinböhla')).toBeOnTheScreen();
});

test('a favourite remembers its line filter', async () => {
  const app = await openBoard();
  await fireEvent.press(screen.getByLabelText('Add Postplatz to favourites'));

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Tram 4' }));

  expect(app.services.favourites.getState().records).toMatchObject([
    { lineFilter: [TRAM_4.id] },
  ]);
});

test('the star gives haptic feedback', async () => {
  const app = await openBoard();
  await fireEvent.press(screen.getByLabelText('Add Postplatz to favourites'));
  expect(app.services.core.playHapticFeedback).toHaveBeenCalledTimes(1);
});

test('"Later" adds twenty rows', async () => {
  await openBoard(createFullBoard);
  await fireEvent.press(screen.getByText('Later'));
  await advanceTime(100);
  expect(screen.getAllByTestId('departure-row')).toHaveLength(40);
});

test('"Later" on a board of 100 rows continues from the last one', async () => {
  const app = await openBoard(createFullBoard);
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await fireEvent.press(screen.getByText('Later'));
    await advanceTime(100);
  }
  expect(getLastQuery(app)).toMatchObject({
    time: getFixtureTime(100),
    limit: 20,
  });
});

test('a row opens its trip', async () => {
  await openBoard();
  await fireEvent.press(screen.getByText('Laubegast'));
  expect(await screen.findByText('Pirnaischer Platz')).toBeOnTheScreen();
});
