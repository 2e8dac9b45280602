import { buildStop, POSTPLATZ } from '@dev/fakes/api-fixtures';

import { createStopCatalog } from '@/features/stops/domain/stop-catalog';

import { findAreaToOffer } from './area-offer';

/** Inside the bounds of both Dresden and Upper Lusatia. */
const BAUTZEN = buildStop({
  id: 'bautzen',
  lat: 51.173,
  lon: 14.429,
  areaIds: ['upper-lusatia'],
});
const BERLIN = { lat: 52.52, lon: 13.4 };
const catalog = createStopCatalog({
  version: '1',
  stops: [POSTPLATZ, BAUTZEN],
});

test("offers the area around the user's position", () => {
  expect(findAreaToOffer(POSTPLATZ, 'vogtland', catalog)).toBe('dresden');
});

test('the nearest stop decides between overlapping areas', () => {
  expect(findAreaToOffer(BAUTZEN, 'vogtland', catalog)).toBe('upper-lusatia');
});

test('offers nothing inside the bounds of the current area', () => {
  expect(findAreaToOffer(BAUTZEN, 'dresden', catalog)).toBeUndefined();
});

test('offers nothing outside every area', () => {
  expect(findAreaToOffer(BERLIN, 'dresden', catalog)).toBeUndefined();
});
