import { encode } from '@googlemaps/polyline-codec';

import type { Mode, Schemas } from '@/core/api/types';

import { buildLineShapes, findVisibleShapes } from './line-shapes';

const BOUNDS = { west: 13, south: 50, east: 14, north: 52 };

function buildLine(mode: Mode, shapeIds: string[]) {
  return {
    id: mode,
    shortName: '1',
    mode,
    color: '#000000',
    description: '',
    shapeIds,
  };
}

function findLineIds(lines: Schemas['NetworkLine'][], modes: Mode[]) {
  const shapes = buildLineShapes({
    version: '1',
    lines,
    shapes: [
      {
        id: 'crossing',
        polyline: encode([
          [51, 12],
          [51, 15],
        ]),
      },
      {
        id: 'outside',
        polyline: encode([
          [53, 12],
          [53, 15],
        ]),
      },
    ],
  });
  return findVisibleShapes(shapes, BOUNDS, modes).map(({ line }) => line.id);
}

test('keeps a shape that crosses the bounds and culls one outside', () => {
  const lines = [
    buildLine('bus', ['crossing']),
    buildLine('tram', ['outside']),
  ];

  expect(findLineIds(lines, ['bus', 'tram'])).toEqual(['bus']);
});

test('culls a shape of another mode', () => {
  expect(findLineIds([buildLine('bus', ['crossing'])], ['tram'])).toEqual([]);
});

test('draws a shared shape for the mode that passes the filter', () => {
  const lines = [
    buildLine('bus', ['crossing']),
    buildLine('tram', ['crossing']),
  ];

  expect(findLineIds(lines, ['bus'])).toEqual(['bus']);
});
