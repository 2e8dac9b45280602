import { FIXTURE_TIME, getFixtureTime } from '@dev/fakes/api-fixtures';

import { summarizeLifts } from './lifts';

function summarizeStates(states, ageMinutes = 0) {
  const lifts = states.map((state) => ({
    state,
    checkedAt: getFixtureTime(-ageMinutes),
  }));
  return summarizeLifts(lifts, FIXTURE_TIME);
}

test.each([
  [[], 'none'],
  [['active', 'active'], 'active'],
  [['active', 'unknown'], 'unknown'],
  [['unknown', 'inactive', 'active'], 'inactive'],
])('lifts %j are summarised as %s', (states, expected) => {
  expect(summarizeStates(states).state).toBe(expected);
});

test('counts the inactive lifts', () => {
  expect(
    summarizeStates(['inactive', 'active', 'inactive']).inactiveCount
  ).toBe(2);
});

test.each([
  [15, 'active'],
  [16, 'unknown'],
])('a working lift checked %i minutes ago is %s', (ageMinutes, expected) => {
  expect(summarizeStates(['active'], ageMinutes).state).toBe(expected);
});
