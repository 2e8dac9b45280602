import { TRAM_11 } from '@dev/fakes/api-fixtures';

import {
  classifyDelay,
  getBasemap,
  getLineColor,
  resolveAppearance,
} from './appearance';

const PAID = { mapStyle: 'paper', mapColors: 'delay', vehicleStyle: 'arrow' };

test('applies the chosen styles with Plus', () => {
  expect(resolveAppearance(PAID, true)).toEqual(PAID);
});

test('applies the standard styles without Plus', () => {
  expect(Object.values(resolveAppearance(PAID, false))).toEqual([
    'standard',
    'standard',
    'standard',
  ]);
});

test('applies the standard style for an unknown value', () => {
  expect(resolveAppearance({ ...PAID, mapStyle: 'neon' }, true).mapStyle).toBe(
    'standard'
  );
});

test('uses a dark standard map in the dark theme', () => {
  expect(getBasemap('standard', 'dark').isDark).toBe(true);
});

test('replaces a line colour that equals the land', () => {
  const basemap = getBasemap('standard', 'light');
  const line = { ...TRAM_11, color: basemap.land };

  expect(getLineColor(line, 'standard', basemap)).not.toBe(basemap.land);
});

test.each([
  [null, 'unknown'],
  [59, 'onTime'],
  [60, 'late'],
  [300, 'veryLate'],
])('classifies a delay of %s seconds as %s', (delaySec, expected) => {
  expect(classifyDelay(delaySec)).toBe(expected);
});
