import { buildStop } from '@dev/fakes/api-fixtures';

import { createStopCatalog } from './stop-catalog';

const STOPS = [
  ['Hauptbahnhof Nord', 'Dresden', 'dresden', 1800],
  ['Hauptbahnhof', 'Dresden', 'dresden', 3000, true],
  ['Hbf', 'Leipzig', 'leipzig', 2500, true],
  ['Leipziger Straße', 'Dresden', 'dresden', 600],
  ['Görlitzer Straße', 'Dresden', 'dresden', 500],
  ['Görlitz', '', 'upper-lusatia', 150, true],
  ['Prager Straße', 'Dresden', 'dresden', 1200],
  ['Walpurgisstr.', 'Dresden', 'dresden', 1200],
  ['Postplatz', 'Görlitz', 'upper-lusatia', 300],
  ['Postplatz', 'Dresden', 'dresden', 2000],
  ['Neustadt (Sachs)', '', 'dresden', 40, true],
  ['Bahnhof Neustadt', 'Dresden', 'dresden', 2200, true],
  ['Augsburger Straße', 'Dresden', 'dresden', 640],
  ['Aue (Sachs)', '', 'chemnitz', 60, true],
  ['Bühlau', 'Dresden', 'dresden', 600],
  ['Lennéplatz', 'Dresden', 'dresden', 1500],
  ['Hubertusplatz', 'Dresden', 'dresden', 900],
  ['Technische Universität', 'Dresden', 'dresden', 700],
].map(([name, town, areaId, importance, isRailStation = false]) =>
  buildStop({
    id: `${town} ${name}`.trim(),
    name,
    town,
    areaIds: [areaId],
    importance,
    isRailStation,
  })
);

function searchStopIds(query, areaId = 'dresden', stops = STOPS) {
  return createStopCatalog({ version: '1', stops })
    .searchStops(query, areaId)
    .map((stop) => stop.id);
}

test.each([
  ['dresden hbf', 'Dresden Hauptbahnhof'],
  ['leipzig hauptbahnhof', 'Leipzig Hbf'],
  ['goerlitz', 'Görlitz'],
  ['gorlitz', 'Görlitz'],
  ['GÖRLITZ', 'Görlitz'],
  ['prager str.', 'Dresden Prager Straße'],
  ['prager strasse', 'Dresden Prager Straße'],
  ['pragerstr', 'Dresden Prager Straße'],
  ['walpurgisstraße', 'Dresden Walpurgisstr.'],
  ['postplatz dresden', 'Dresden Postplatz'],
  ['aue', 'Aue (Sachs)'],
  ['buehlau', 'Dresden Bühlau'],
  ['lenneplatz', 'Dresden Lennéplatz'],
  ['tu dresden', 'Dresden Technische Universität'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchStopIds(query)[0]).toBe(expectedId);
});

test('"Neustadt" in the Dresden area ranks its station above Neustadt in Sachsen', () => {
  expect(searchStopIds('Neustadt')).toEqual([
    'Dresden Bahnhof Neustadt',
    'Neustadt (Sachs)',
  ]);
});

test('a stop of the current area ranks above a busier namesake', () => {
  expect(searchStopIds('postplatz', 'upper-lusatia')[0]).toBe(
    'Görlitz Postplatz'
  );
});

test('the station stays listed while "hbf" is half typed', () => {
  expect(searchStopIds('dresden hb')[0]).toBe('Dresden Hauptbahnhof');
});

test.each(['', 'p', ' p ', '..', '(['])('"%s" finds nothing', (query) => {
  expect(searchStopIds(query)).toEqual([]);
});

test('a query with many matches returns the 25 busiest', () => {
  const stops = Array.from({ length: 100 }, (_, index) =>
    buildStop({ id: String(index), importance: index })
  );
  const expectedIds = Array.from({ length: 25 }, (_, index) =>
    String(99 - index)
  );

  expect(searchStopIds('post', 'dresden', stops)).toEqual(expectedIds);
});
