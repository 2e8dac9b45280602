import {
  DRESDEN_HBF,
  getFixtureTime,
  POSTPLATZ,
} from '@dev/fakes/api-fixtures';
import { buildJourney, buildLeg } from '@dev/fakes/journey-fixtures';

import { getAdjacentPages } from './paging';

const RIDES = [
  buildJourney({
    departTime: getFixtureTime(4),
    arriveTime: getFixtureTime(40),
  }),
  buildJourney({
    departTime: getFixtureTime(9),
    arriveTime: getFixtureTime(50),
  }),
];
const WALK = buildJourney({
  legs: [buildLeg({ from: POSTPLATZ, to: DRESDEN_HBF, minutes: [0, 20] })],
  departTime: getFixtureTime(0),
  arriveTime: getFixtureTime(20),
});

test('the later page departs just after the last departure', () => {
  expect(getAdjacentPages(RIDES).later).toEqual({
    time: Date.parse(getFixtureTime(9)) + 1000,
    arriveBy: false,
  });
});

test('the earlier page arrives just before the first arrival', () => {
  expect(getAdjacentPages(RIDES).earlier).toEqual({
    time: Date.parse(getFixtureTime(40)) - 1000,
    arriveBy: true,
  });
});

test('a walk does not move the bounds', () => {
  expect(getAdjacentPages([WALK, ...RIDES])).toEqual(getAdjacentPages(RIDES));
});

test('a walk alone has no other pages', () => {
  expect(getAdjacentPages([WALK])).toBeUndefined();
});
