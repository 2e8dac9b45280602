import {
  fitCamera,
  getCameraBounds,
  MAX_ZOOM,
  projectCoordinate,
  unprojectPoint,
} from './projection';

const DRESDEN = { lat: 51.05, lon: 13.74 };
const SIZE = { width: 390, height: 600 };

test('projects Dresden into its standard map tile', () => {
  const { x, y } = projectCoordinate(DRESDEN, 12);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([2204, 1370]);
});

test('unprojects a projected coordinate to the original', () => {
  expect(unprojectPoint(projectCoordinate(DRESDEN, 14), 14)).toEqual({
    lat: expect.closeTo(DRESDEN.lat, 8),
    lon: expect.closeTo(DRESDEN.lon, 8),
  });
});

test("fits a camera to that camera's own bounds", () => {
  const bounds = getCameraBounds({ center: DRESDEN, zoom: 13 }, SIZE);

  expect(fitCamera(bounds, SIZE).zoom).toBeCloseTo(13);
});

test('fits a single point at the maximum zoom', () => {
  const bounds = { west: 13, south: 51, east: 13, north: 51 };

  expect(fitCamera(bounds, SIZE).zoom).toBe(MAX_ZOOM);
});
