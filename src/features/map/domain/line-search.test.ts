import { filterLines, type NetworkLine, sortLines } from './line-search';

const LINES = [
  { shortName: '1', mode: 'bus', description: 'Görlitz – Zittau' },
  { shortName: '11', mode: 'tram', description: 'Bühlau – Zschertnitz' },
  { shortName: '2', mode: 'tram', description: 'Gorbitz – Kleinzschachwitz' },
] as NetworkLine[];

const getNames = (lines: NetworkLine[]) => lines.map((line) => line.shortName);

test('sorts by mode, then by number', () => {
  expect(getNames(sortLines(LINES))).toEqual(['2', '11', '1']);
});

test.each([
  ['', ['1', '11', '2']],
  ['11', ['11']],
  ['buhlau', ['11']],
])('filters by "%s"', (query, expected) => {
  expect(getNames(filterLines(LINES, query))).toEqual(expected);
});
