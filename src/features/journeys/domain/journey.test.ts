import { getFixtureTime } from '@dev/fakes/api-fixtures';
import { buildJourney, TRAIN_LEG, TRAM_LEG } from '@dev/fakes/journey-fixtures';

import {
  countUnknownAccessStops,
  getJourneyMinutes,
  getLegDelayMinutes,
  getLegMinutes,
  groupJourneysByDate,
} from './journey';

test('a duration is the difference of the clock times shown', () => {
  const journey = buildJourney({
    departTime: '2027-01-13T08:06:50+01:00',
    arriveTime: '2027-01-13T08:20:10+01:00',
  });
  expect(getJourneyMinutes(journey)).toBe(14);
});

test("a leg's duration includes the delay that builds up on it", () => {
  expect(getLegMinutes({ ...TRAM_LEG, arrivalDelaySec: 180 })).toBe(9);
});

test.each([
  [null, null, null],
  [59, 0, null],
  [120, 0, 2],
  [60, 300, 5],
])(
  'delays of %s s and %s s show as %s',
  (delaySec, arrivalDelaySec, expected) => {
    expect(getLegDelayMinutes({ ...TRAM_LEG, delaySec, arrivalDelaySec })).toBe(
      expected
    );
  }
);

describe('unknown access at a transfer stop', () => {
  const firstLeg = { ...TRAM_LEG, to: { ...TRAM_LEG.to, stepFree: 'unknown' } };
  const secondLeg = { ...TRAIN_LEG, from: firstLeg.to };

  test('counts once', () => {
    const legs = [firstLeg, secondLeg];
    expect(countUnknownAccessStops(buildJourney({ legs }))).toBe(1);
  });

  test('does not count when the rider stays seated', () => {
    const ride = { ...secondLeg.ride, staySeated: true };
    const legs = [firstLeg, { ...secondLeg, ride }];
    expect(countUnknownAccessStops(buildJourney({ legs }))).toBe(0);
  });
});

test('journeys are grouped by their date in Berlin', () => {
  const journeys = [
    getFixtureTime(0),
    '2027-01-13T22:50:00Z',
    '2027-01-13T23:10:00Z',
  ].map((departTime) => buildJourney({ departTime }));

  expect([...groupJourneysByDate(journeys)]).toEqual([
    ['2027-01-13', journeys.slice(0, 2)],
    ['2027-01-14', journeys.slice(2)],
  ]);
});
