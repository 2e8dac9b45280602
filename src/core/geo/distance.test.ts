import {
  estimateWalkMinutes,
  formatDistance,
  getDistanceMeters,
} from './distance';

test('Dresden and Leipzig main stations are 100 km apart', () => {
  const meters = getDistanceMeters(
    { lat: 51.0404, lon: 13.732 },
    { lat: 51.3455, lon: 12.3821 }
  );
  expect(Math.round(meters / 1000)).toBe(100);
});

test('a walk covers 1.3 times the straight line at 4.5 km/h', () => {
  expect(estimateWalkMinutes(1500)).toBe(26);
});

test.each([
  [283, 'en', '280\u00a0m'],
  [998, 'en', '1\u00a0km'],
  [1440, 'en', '1.4\u00a0km'],
  [1440, 'de', '1,4\u00a0km'],
])('formats %i meters in %s as %s', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});
