import { getBoardLayout } from './board-layout';

test.each([
  ['a phone in landscape', 750, 360, 5],
  ['a tablet in landscape', 1090, 800, 8],
  ['a tablet in portrait', 750, 1160, 12],
])(
  '%s is filled by a header and whole rows',
  (_device, width, height, expectedRowCount) => {
    const { rowCount, rowHeight } = getBoardLayout(width, height);

    expect(rowCount).toBe(expectedRowCount);
    expect(rowHeight * (rowCount + 1)).toBeCloseTo(height);
  }
);
