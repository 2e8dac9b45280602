import {
  FIXTURE_TIME,
  POSTPLATZ,
  TRAM_2,
  TRAM_4,
} from '@dev/fakes/api-fixtures';
import { lapsePlus } from '@dev/testing/plus';
import { createWidgetApp } from '@dev/testing/widgets';
import { millisecondsInMinute } from 'date-fns/constants';

import { buildWidgetContent } from './widget-content';

async function loadContent(
  app,
  { minutesLater = 0, stopId = POSTPLATZ.id } = {}
) {
  const snapshot = await app.services.widgets.loadSnapshot();
  return buildWidgetContent(
    snapshot,
    stopId,
    FIXTURE_TIME + minutesLater * millisecondsInMinute
  );
}

async function createOfflineApp() {
  const app = await createWidgetApp();
  app.api.setFault({ kind: 'fail' });
  return app;
}

function describeRows({ rows }) {
  return rows.map((row) => `${row.lineName} ${row.headsign} ${row.time}`);
}

test('lays live departures over the timetable', async () => {
  const content = await loadContent(await createWidgetApp());

  expect(describeRows(content)).toEqual([
    '2 Gorbitz 08:05',
    '4 Laubegast 08:09',
    '11 Zschertnitz Cancelled',
    '2 Kleinzschachwitz 08:30',
  ]);
  expect(content.status).toBe('Updated 08:02');
});

test('offline and 45 minutes later, past departures are gone and the update time remains', async () => {
  const content = await loadContent(await createOfflineApp(), {
    minutesLater: 45,
  });

  expect(content.rows.map((row) => row.time)).toEqual([
    '08:50',
    '09:00',
    '09:10',
    '09:20',
  ]);
  expect(content.status).toBe('Timetable · 08:02');
});

test('drops live data after ten minutes', async () => {
  const content = await loadContent(await createWidgetApp(), {
    minutesLater: 11,
  });

  expect(describeRows(content)[0]).toBe('4 Weinböhla 08:20');
});

test("follows the favourite's line filter", async () => {
  const app = await createOfflineApp();
  app.services.favourites.getState().setLineFilter(POSTPLATZ.id, [TRAM_2.id]);

  expect((await loadContent(app)).rows.map((row) => row.lineName)).toEqual([
    '2',
    '2',
    '2',
    '2',
  ]);
});

test("prefers the widget's own line filter", async () => {
  const app = await createOfflineApp();
  app.services.favourites.getState().setLineFilter(POSTPLATZ.id, [TRAM_2.id]);
  app.services.widgets.store
    .getState()
    .setLineFilter(POSTPLATZ.id, [TRAM_4.id]);

  expect((await loadContent(app)).rows.map((row) => row.lineName)).toEqual([
    '4',
    '4',
    '4',
    '4',
  ]);
});

test('links to the Stop Board', async () => {
  expect((await loadContent(await createWidgetApp())).url).toBe(
    'bimmel:///stop/de%3A14612%3A37'
  );
});

test('says "Plus required" after a lapse', async () => {
  const app = await createWidgetApp();
  await lapsePlus(app);

  expect(await loadContent(app)).toMatchObject({
    rows: [],
    message: 'Plus required',
    url: 'bimmel:///plus',
  });
});

test('asks for a stop when its stop is no longer a favourite', async () => {
  const content = await loadContent(await createWidgetApp(), {
    stopId: 'former-favourite',
  });

  expect(content.message).toBe('Choose a favourite stop');
});

test('asks for an update when the pack has expired', async () => {
  const content = await loadContent(await createOfflineApp(), {
    minutesLater: 8 * 24 * 60,
  });

  expect(content).toMatchObject({
    title: 'Postplatz',
    message: 'Open Bimmel to update',
  });
});
