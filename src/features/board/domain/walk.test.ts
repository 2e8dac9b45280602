import { selectVisibleRows } from './walk';

const rows = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

test.each([
  [0, [0, 1, 2, 3, 4]],
  [1, [0, 1, 2, 3, 4]],
  [4, [3, 4, 5, 6, 7]],
  [9, [5, 6, 7, 8, 9]],
])(
  'with %d unreachable departures, five rows are %j',
  (unreachableCount, expected) => {
    expect(selectVisibleRows(rows, unreachableCount, 5)).toEqual(expected);
  }
);
