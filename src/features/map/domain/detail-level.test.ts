import { getDetailLevel, getVisibleModes } from './detail-level';

test.each([
  [9, ['suburban_rail', 'long_distance_rail', 'regional_rail']],
  [11, ['tram', 'suburban_rail', 'long_distance_rail', 'regional_rail']],
  [
    14,
    [
      'tram',
      'suburban_rail',
      'long_distance_rail',
      'regional_rail',
      'bus',
      'coach',
    ],
  ],
])('adds local modes as the zoom grows to %d', (zoom, expected) => {
  expect(
    getVisibleModes(['tram', 'bus', 'train'], getDetailLevel(zoom))
  ).toEqual(expected);
});

test('shows buses at any zoom when the filter selects only buses', () => {
  expect(getVisibleModes(['bus'], getDetailLevel(8))).toEqual(['bus', 'coach']);
});
