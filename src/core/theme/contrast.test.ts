import { getContrastRatio, getReadableTextColor } from './contrast';
import { palettes, tones } from './tokens';

const MIN_CONTRAST = 4.5;

test('black on white has the maximum ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(['#FFD700', '#E2001A', '#777777', '#003399'])(
  'badge text on %s reaches 4.5:1',
  (color) => {
    expect(
      getContrastRatio(color, getReadableTextColor(color))
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  }
);

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  test.each([
    ...['background', 'surface', 'inputBackground'].flatMap((background) =>
      ['text', 'textMuted', 'accent', 'warning', 'danger'].map(
        (foreground) => ({ foreground, background })
      )
    ),
    ...Object.values(tones),
    { foreground: 'onAccent', background: 'accent' },
    { foreground: 'onHighlight', background: 'highlight' },
  ])(
    '$foreground on $background reaches 4.5:1',
    ({ foreground, background }) => {
      const colors = palettes[scheme];
      expect(
        getContrastRatio(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  );
});
