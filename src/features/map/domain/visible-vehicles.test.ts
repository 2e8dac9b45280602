import { buildCall, buildTrackSet } from '@dev/testing/track-fixtures';

import { buildVehicles } from './vehicle';
import {
  findVisibleVehicles,
  MAX_VEHICLE_MARKERS,
  type VehicleQuery,
} from './visible-vehicles';

const START = '2027-01-13T08:00+01:00';
const END = '2027-01-13T08:01:40+01:00';
const QUERY: VehicleQuery = {
  time: Date.parse(START),
  nextTime: Date.parse(START) + 5000,
  bounds: { west: 12, south: 50, east: 14, north: 52 },
  modes: ['tram'],
};

function buildVehiclesAt(longitudes: number[]) {
  return buildVehicles(
    buildTrackSet(
      ...longitudes.map((lon) => ({
        points: [
          [51, lon],
          [51.1, lon],
        ] as [number, number][],
        calls: [buildCall(START), buildCall(END)],
      }))
    )
  );
}

function findTripIds(longitudes: number[], query: Partial<VehicleQuery> = {}) {
  return findVisibleVehicles(buildVehiclesAt(longitudes), {
    ...QUERY,
    ...query,
  }).map(({ vehicle }) => vehicle.tripId);
}

test('culls a vehicle outside the bounds', () => {
  expect(findTripIds([13, 15])).toEqual(['trip-0']);
});

test('culls a vehicle of another mode', () => {
  expect(findTripIds([13], { modes: ['bus'] })).toEqual([]);
});

test('keeps the selected vehicle outside the bounds', () => {
  expect(findTripIds([15], { selectedId: '2027-01-13/trip-0' })).toEqual([
    'trip-0',
  ]);
});

test('drops the vehicle furthest from the centre at the limit', () => {
  const tripIds = findTripIds([13.9, ...Array(MAX_VEHICLE_MARKERS).fill(13)]);

  expect(tripIds).toHaveLength(MAX_VEHICLE_MARKERS);
  expect(tripIds).not.toContain('trip-0');
});

test('gives the position at the next tick as the destination', () => {
  const [visible] = findVisibleVehicles(buildVehiclesAt([13]), QUERY);

  expect(visible?.destination?.lat).toBeCloseTo(51.005, 5);
});
