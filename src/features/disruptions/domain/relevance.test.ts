import {
  FIXTURE_TIME,
  getFixtureTime,
  TRAM_2,
  TRAM_4,
} from '@dev/fakes/api-fixtures';
import { buildDisruption } from '@dev/fakes/disruption-fixtures';

import { affectsScope, groupDisruptions } from './relevance';

const SCOPE = { stopIds: ['stop'], lineIds: [TRAM_2.id] };

test.each([
  ['a line in the scope', { lines: [TRAM_2, TRAM_4] }, true],
  ['another line', { lines: [TRAM_4] }, false],
  ['only the stop', { lines: [], stopIds: ['stop'] }, true],
  ['another line at the stop', { lines: [TRAM_4], stopIds: ['stop'] }, false],
  ['no line and no stop', { lines: [] }, false],
])('a disruption that names %s', (_name, options, expected) => {
  expect(affectsScope(buildDisruption(options), SCOPE)).toBe(expected);
});

test.each([
  ['in the scope', { lines: [TRAM_2] }, ['favourites']],
  ['in force', {}, ['current']],
  ['that starts later', { validFrom: getFixtureTime(1) }, ['upcoming']],
  ['that ends now', { validTo: getFixtureTime(0) }, []],
  [
    'between two periods',
    {
      periods: [
        { validFrom: getFixtureTime(-60), validTo: getFixtureTime(-1) },
        { validFrom: getFixtureTime(60), validTo: null },
      ],
    },
    ['upcoming'],
  ],
])('the group of a disruption %s', (_name, options, expected) => {
  const groups = groupDisruptions(
    [buildDisruption(options)],
    SCOPE,
    FIXTURE_TIME
  );
  expect(Object.keys(groups).filter((name) => groups[name].length > 0)).toEqual(
    expected
  );
});
