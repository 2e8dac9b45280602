import { BOARD, buildDeparture, getFixtureTime } from '@dev/fakes/api-fixtures';

import { overlayLiveBoard } from './live-overlay';

function buildBoard(...calls) {
  const departures = calls.map(([tripId, minutes, delaySec = null]) =>
    buildDeparture({ tripId, plannedTime: getFixtureTime(minutes), delaySec })
  );
  return { ...BOARD, departures };
}

test('the timetable continues where the live departures end', () => {
  const board = overlayLiveBoard(
    buildBoard(['a', 1], ['b', 5], ['c', 9]),
    buildBoard(['a', 1, 60], ['b', 5, 0])
  );

  expect(board).toEqual(buildBoard(['a', 1, 60], ['b', 5, 0], ['c', 9]));
});

test('an early departure is listed once', () => {
  const live = buildBoard(['a', 5, -60]);

  expect(overlayLiveBoard(buildBoard(['a', 5]), live)).toEqual(live);
});
