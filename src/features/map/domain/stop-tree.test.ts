import type { Stop } from '@/core/api/types';

import {
  buildStopTree,
  findStopsInBounds,
  findStopsOfPlatforms,
} from './stop-tree';

const BOUNDS = { west: 13, south: 50, east: 14, north: 52 };
const STOPS = [
  { id: 'minor', lat: 51, lon: 13.1, importance: 1 },
  { id: 'outside', lat: 51, lon: 15, importance: 9 },
  { id: 'major', lat: 51, lon: 13.2, importance: 5 },
] as Stop[];

function findIds(stops: Stop[], isIncluded = (_: Stop) => true) {
  return findStopsInBounds(buildStopTree(stops), BOUNDS, isIncluded).map(
    ({ id }) => id
  );
}

test('finds the stops in the bounds by importance', () => {
  expect(findIds(STOPS)).toEqual(['major', 'minor']);
});

test('omits the stops that the filter rejects', () => {
  expect(findIds(STOPS, ({ id }) => id !== 'major')).toEqual(['minor']);
});

test('finds nothing in an empty index', () => {
  expect(findIds([])).toEqual([]);
});

test('assigns a platform to the nearest stop of its mode', () => {
  const tree = buildStopTree([
    { id: 'bus', lat: 51, lon: 13, modes: ['bus'] },
    { id: 'far', lat: 51.002, lon: 13, modes: ['tram'] },
    { id: 'near', lat: 51.001, lon: 13, modes: ['tram'] },
  ] as Stop[]);

  expect(
    findStopsOfPlatforms(tree, [{ lat: 51, lon: 13 }], 'tram')
  ).toMatchObject([{ id: 'near', lat: 51 }]);
});
