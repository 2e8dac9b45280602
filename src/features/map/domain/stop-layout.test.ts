import { projectCoordinate, unprojectPoint } from '@/core/map/projection';

import {
  getPlateOffset,
  MAX_STOP_MARKERS,
  type PlacedStop,
  placeStops,
} from './stop-layout';

const OPTIONS = {
  zoom: 14,
  stopSpacing: 16,
  plateSpacing: 4,
  fontScale: 1,
  labelKind: 'name',
} as const;
const ORIGIN = projectCoordinate({ lat: 51, lon: 13 }, OPTIONS.zoom);

function buildStop(name: string, x: number, y: number, town = 'Dresden') {
  const point = { x: ORIGIN.x + x, y: ORIGIN.y + y };
  return { id: name, name, town, ...unprojectPoint(point, OPTIONS.zoom) };
}

function buildStopGrid(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildStop(
      `Weg ${index}${'W'.repeat(index % 9)}`,
      (index % 12) * 53,
      Math.floor(index / 12) * 41 + (index % 5) * 4
    )
  );
}

function getPlateRectangles(placedStops: PlacedStop[]) {
  return placedStops.flatMap(({ stop, plate }) => {
    if (!plate) return [];
    const point = projectCoordinate(stop, OPTIONS.zoom);

    const left = point.x - plate.width / 2;
    const top = point.y + getPlateOffset(plate) - plate.height / 2;
    return { left, top, right: left + plate.width, bottom: top + plate.height };
  });
}

test.each([1, 1.3])('overlaps no two plates at font scale %d', (fontScale) => {
  const plates = getPlateRectangles(
    placeStops(buildStopGrid(100), { ...OPTIONS, fontScale })
  );
  const overlapping = plates.filter((a) =>
    plates.some(
      (b) =>
        a !== b &&
        a.left < b.right &&
        b.left < a.right &&
        a.top < b.bottom &&
        b.top < a.bottom
    )
  );

  expect(plates.length).toBeGreaterThan(10);
  expect(overlapping).toEqual([]);
});

test('moves the later of two colliding plates below its stop', () => {
  const stops = [buildStop('Postplatz', 0, 0), buildStop('Altmarkt', 30, 0)];

  expect(placeStops(stops, OPTIONS).map(({ plate }) => plate?.side)).toEqual([
    'top',
    'bottom',
  ]);
});

test("keeps a plate off another stop's dot", () => {
  const stops = [buildStop('Postplatz', 0, 0), buildStop('Altmarkt', 0, -20)];

  expect(placeStops(stops, OPTIONS)[0]?.plate?.side).toBe('bottom');
});

test('drops the later of two stops that are too close', () => {
  const stops = [buildStop('Postplatz', 0, 0), buildStop('Altmarkt', 5, 5)];

  expect(placeStops(stops, OPTIONS).map(({ stop }) => stop.name)).toEqual([
    'Postplatz',
  ]);
});

test('gives a stop without a name no plate', () => {
  expect(placeStops([buildStop('', 0, 0)], OPTIONS)[0]?.plate).toBeNull();
});

test('limits the number of stops', () => {
  expect(placeStops(buildStopGrid(500), OPTIONS)).toHaveLength(
    MAX_STOP_MARKERS
  );
});

test('places a stop once when a loop calls at two of its platforms', () => {
  const stops = [buildStop('Postplatz', 0, 0), buildStop('Postplatz', 90, 0)];

  expect(placeStops(stops, OPTIONS)).toHaveLength(1);
});

test('keeps a plate off an obstacle', () => {
  const obstacles = [
    { coordinate: buildStop('', 0, -25), size: { width: 40, height: 20 } },
  ];

  expect(
    placeStops([buildStop('Postplatz', 0, 0)], { ...OPTIONS, obstacles })[0]
      ?.plate?.side
  ).toBe('bottom');
});

test.each([
  ['name', ['Postplatz', 'Altmarkt', 'Ost']],
  ['qualified', ['Postplatz', 'Altmarkt', 'Radebeul Ost']],
  ['town', ['Dresden', 'Radebeul']],
] as const)('labels stops by %s', (labelKind, expected) => {
  const stops = [
    buildStop('Postplatz', 0, 0),
    buildStop('Altmarkt', 0, 100),
    buildStop('Ost', 0, 200, 'Radebeul'),
  ];

  expect(
    placeStops(stops, { ...OPTIONS, labelKind }).map(
      ({ plate }) => plate?.label
    )
  ).toEqual(expected);
});

test('takes the main town from the first stop after a position', () => {
  const stops = [buildStop('', 0, 0, ''), buildStop('Postplatz', 200, 0)];

  const [, { plate }] = placeStops(stops, {
    ...OPTIONS,
    labelKind: 'qualified',
  });

  expect(plate.label).toBe('Postplatz');
});

test('places an essential stop within the spacing of another', () => {
  const stops = [
    buildStop('Origin', 0, 0),
    { ...buildStop('Transfer', 0, 40), isEssential: true },
  ];

  const placedStops = placeStops(stops, { ...OPTIONS, stopSpacing: 72 });

  expect(placedStops.map(({ plate }) => plate.label)).toEqual([
    'Origin',
    'Transfer',
  ]);
});
