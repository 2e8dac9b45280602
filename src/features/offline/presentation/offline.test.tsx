import { DRESDEN_HBF, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { buildOfflinePack, grantPlus, lapsePlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

const ROUTE = 'GET /offline-packs';

async function createAppWithFavourite() {
  const app = await createTestApp({
    api: createFakeApi({ [ROUTE]: buildOfflinePack() }),
  });
  app.services.favourites.getState().addFavourite(POSTPLATZ);
  return app;
}

test('a free user downloads nothing', async () => {
  const app = await createAppWithFavourite();

  await app.renderRoute('/');
  await advanceTime(1000);

  expect(app.api.requests.map(({ route }) => route)).not.toContain(ROUTE);
});

test("the screen shows a pack's validity and size", async () => {
  const app = await createAppWithFavourite();
  await grantPlus(app);

  await app.renderRoute('/offline');
  await screen.findByText('Ready for offline use');

  expect(screen.getByTestId('offline-pack')).toHaveTextContent(
    /Valid until Tue 19 Jan.*\d+\skB/
  );
});

test('the screen counts the finished downloads', async () => {
  const app = await createAppWithFavourite();
  app.services.favourites.getState().addFavourite(DRESDEN_HBF);
  app.api.setFault({ kind: 'delay', delayMs: 4000 }, ROUTE);
  await grantPlus(app);
  await app.renderRoute('/offline');

  await advanceTime(5000);

  expect(screen.getByTestId('offline-downloading')).toHaveTextContent(/1 of 2/);
});

test('"Update now" repairs a failed download', async () => {
  const app = await createAppWithFavourite();
  app.api.setFault({ kind: 'refuse' }, ROUTE);
  await grantPlus(app);
  await app.renderRoute('/offline');
  await screen.findByText('Download failed');

  app.api.setFault(null, ROUTE);
  await fireEvent.press(screen.getByText('Update now'));

  expect(await screen.findByText('Ready for offline use')).toBeVisible();
});

describe('offline with a downloaded pack', () => {
  async function openHomeOffline() {
    const app = await createAppWithFavourite();
    await grantPlus(app);
    await app.services.offline.getState().updatePacks([POSTPLATZ.id]);
    app.api.setFault({ kind: 'fail' });
    await app.renderRoute('/');
    await screen.findAllByText('Kleinzschachwitz');
    return app;
  }

  test('the home tab shows the timetable under the banner', async () => {
    await openHomeOffline();

    expect(
      screen.getByText('Offline — showing last update 08:02')
    ).toBeVisible();
  });

  test('a lapse hides the timetable and keeps its file', async () => {
    const app = await openHomeOffline();

    await lapsePlus(app);
    await advanceTime(1000);

    expect(screen.queryByText('Kleinzschachwitz')).toBeNull();
    expect(
      await app.services.offline.getState().readPack(POSTPLATZ.id)
    ).toBeDefined();
  });
});
