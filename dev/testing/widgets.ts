import { BOARD, POSTPLATZ } from '../fakes/api-fixtures';
import { createFakeApi } from '../fakes/fake-api';
import { buildOfflinePack, grantPlus } from './plus';
import { createTestApp } from './render';

/** Returns an app with Plus, whose only favourite, Postplatz, has a pack and live departures. */
export async function createWidgetApp(adapters = {}) {
  const api = createFakeApi({
    'GET /offline-packs': buildOfflinePack(),
    'POST /departures/batch': { boards: [BOARD], unknownStopIds: [] },
  });
  const app = await createTestApp({ api, adapters });
  app.services.favourites.getState().addFavourite(POSTPLATZ);
  await grantPlus(app);
  await app.services.widgets.refreshSources();
  return app;
}
