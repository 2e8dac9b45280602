import { isNightModeActive } from './board-options';

test.each([
  ['auto', '21:59', false],
  ['auto', '22:00', true],
  ['auto', '05:59', true],
  ['auto', '06:00', false],
  ['on', '12:00', true],
  ['off', '23:00', false],
])(
  'night mode %s at %s in Berlin is active: %s',
  (mode, clockTime, expected) => {
    expect(
      isNightModeActive(mode, Date.parse(`2027-01-13T${clockTime}:00+01:00`))
    ).toBe(expected);
  }
);
