import { FIXTURE_TIME, TRAM_4 } from '@dev/fakes/api-fixtures';
import { buildOfflinePack } from '@dev/testing/plus';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  createPack,
  getPackBoard,
  hasPackExpired,
  isPackOutdated,
  packSchema,
} from './pack';

const response = buildOfflinePack();
const pack = createPack(response, FIXTURE_TIME);

function listTripIds(query) {
  return getPackBoard(pack, {
    time: FIXTURE_TIME,
    lineIds: [],
    limit: 2,
    ...query,
  }).departures.map(({ tripId }) => tripId);
}

test("a stored pack yields the response's departures", () => {
  const stored = packSchema.parse(JSON.parse(JSON.stringify(pack)));

  const board = getPackBoard(stored, {
    time: FIXTURE_TIME,
    lineIds: [],
    limit: Infinity,
  });

  expect(board.departures).toEqual(response.departures);
});

test('a pack with a damaged call is refused', () => {
  const calls = [...pack.calls, [null, 0, 'trip']];

  expect(packSchema.safeParse({ ...pack, calls }).success).toBe(false);
});

test('a departure stays for 60 seconds after its time', () => {
  const plannedTime = FIXTURE_TIME + 8 * millisecondsInMinute;

  expect(listTripIds({ time: plannedTime + 59_000 })[0]).toBe('timetable-0');
  expect(listTripIds({ time: plannedTime + 60_000 })[0]).toBe('timetable-1');
});

test('the limit applies after the line filter', () => {
  expect(listTripIds({ lineIds: [TRAM_4.id] })).toEqual([
    'timetable-1',
    'timetable-3',
  ]);
});

test.each([
  [millisecondsInDay, false],
  [millisecondsInDay + 1, true],
  [-1, true],
])('at an age of %d ms, outdated is %s', (ageMs, expected) => {
  expect(isPackOutdated(FIXTURE_TIME, FIXTURE_TIME + ageMs)).toBe(expected);
});

test('a pack expires at midnight in Berlin after its last day', () => {
  expect(hasPackExpired(pack, Date.parse('2027-01-19T23:59:00+01:00'))).toBe(
    false
  );
  expect(hasPackExpired(pack, Date.parse('2027-01-20T00:00:00+01:00'))).toBe(
    true
  );
});
