import {
  DRESDEN_HBF,
  FIXTURE_TIME,
  LEIPZIG_HBF,
} from '@dev/fakes/api-fixtures';
import { buildJourney, TRAIN_LEG, TRAM_LEG } from '@dev/fakes/journey-fixtures';

import { getOnwardSearch } from './interruption';

const TRAM_DEPARTURE = Date.parse(TRAM_LEG.depart);
const BROKEN_JOURNEY = buildJourney({
  legs: [
    { ...TRAM_LEG, arrivalDelaySec: 600 },
    { ...TRAIN_LEG, broken: true },
  ],
});

test('a rider on board continues from the transfer stop, at the expected arrival', () => {
  expect(getOnwardSearch(BROKEN_JOURNEY, TRAM_DEPARTURE)).toEqual({
    from: DRESDEN_HBF.id,
    to: LEIPZIG_HBF.id,
    time: Date.parse(TRAM_LEG.arrive) + 600_000,
  });
});

test('a rider who has not boarded has no onward search', () => {
  expect(getOnwardSearch(BROKEN_JOURNEY, FIXTURE_TIME)).toBeUndefined();
});

test('a cancelled first ride has no onward search', () => {
  const ride = { ...TRAM_LEG.ride, cancelled: true };
  const journey = buildJourney({ legs: [{ ...TRAM_LEG, ride }, TRAIN_LEG] });
  expect(getOnwardSearch(journey, TRAM_DEPARTURE)).toBeUndefined();
});
