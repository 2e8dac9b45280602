import { findPressedItem, snapBounds } from './viewport';

const BOUNDS = { west: 13.72, south: 51.04, east: 13.76, north: 51.08 };

test('snaps bounds outwards', () => {
  expect(snapBounds(BOUNDS)).toEqual({
    west: 13.71875,
    south: 51.03125,
    east: 13.78125,
    north: 51.09375,
  });
});

test('snaps to the same bounds after a short pan', () => {
  expect(snapBounds({ ...BOUNDS, west: 13.725, east: 13.765 })).toEqual(
    snapBounds(BOUNDS)
  );
});

describe('findPressedItem', () => {
  const near = { coordinate: { lat: 51, lon: 13.0005 } };
  const far = { coordinate: { lat: 51, lon: 13.0015 } };
  const press = { lat: 51, lon: 13 };

  test('returns the nearest of two items in range', () => {
    expect(findPressedItem([far, near], press, 14)).toBe(near);
  });

  test('returns nothing for an item out of range', () => {
    expect(findPressedItem([far], press, 16)).toBeUndefined();
  });
});
