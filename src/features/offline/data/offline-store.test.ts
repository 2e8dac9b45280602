import { DRESDEN_HBF, FIXTURE_TIME, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { buildOfflinePack } from '@dev/testing/plus';
import { createTestApp } from '@dev/testing/render';
import { millisecondsInHour } from 'date-fns/constants';

import { createOfflineStore } from './offline-store';

const ROUTE = 'GET /offline-packs';
const FIRST_FILE_KEY = `offline-pack.a.${POSTPLATZ.id}`;

/** Returns a store that has downloaded Postplatz at FIXTURE_TIME. */
async function createDownloadedStore() {
  const api = createFakeApi({ [ROUTE]: buildOfflinePack({ hours: 2 }) });
  const { services } = await createTestApp({ api });
  await services.offline.getState().updatePacks([POSTPLATZ.id]);
  return {
    api,
    core: services.core,
    store: services.offline,
    countDownloads: () =>
      api.requests.filter(({ route }) => route === ROUTE).length,
    readAfterRestart: async () =>
      (await createOfflineStore(services.core))
        .getState()
        .readPack(POSTPLATZ.id),
  };
}

test('a pack survives a restart', async () => {
  const { readAfterRestart } = await createDownloadedStore();

  expect((await readAfterRestart()).calls).toHaveLength(12);
});

test.each([
  [23, 1],
  [25, 2],
])(
  'after %d hours an update brings the downloads to %d',
  async (hours, expectedCount) => {
    const { store, countDownloads } = await createDownloadedStore();
    jest.setSystemTime(FIXTURE_TIME + hours * millisecondsInHour);

    await store.getState().updatePacks([POSTPLATZ.id]);

    expect(countDownloads()).toBe(expectedCount);
  }
);

test('overlapping updates download a pack once', async () => {
  const { store, countDownloads } = await createDownloadedStore();
  const stopIds = [POSTPLATZ.id, DRESDEN_HBF.id];

  await Promise.all([
    store.getState().updatePacks(stopIds),
    store.getState().updatePacks(stopIds),
  ]);

  expect(countDownloads()).toBe(2);
});

test('nothing is requested while the device is offline', async () => {
  const { core, store, countDownloads } = await createDownloadedStore();
  core.deviceStatus.setState({ isOnline: false });

  await store.getState().updatePacks([POSTPLATZ.id], { force: true });

  expect(countDownloads()).toBe(1);
});

test('a replacement deletes the previous file', async () => {
  const { core, store } = await createDownloadedStore();

  await store.getState().updatePacks([POSTPLATZ.id], { force: true });

  expect(await core.fileStorage.getItem(FIRST_FILE_KEY)).toBeNull();
});

test('a write that fails halfway keeps the previous pack', async () => {
  const { core, store, readAfterRestart } = await createDownloadedStore();
  const { setItem } = core.fileStorage;
  jest
    .spyOn(core.fileStorage, 'setItem')
    .mockImplementationOnce(async (key, text) => {
      await setItem(key, text.slice(0, 100));
      throw new Error('No space left on device');
    });

  await store.getState().updatePacks([POSTPLATZ.id], { force: true });

  expect(store.getState().failures[POSTPLATZ.id]).toBe('storage');
  expect(await readAfterRestart()).toBeDefined();
});

test.each([
  [{ kind: 'fail' }, 'download'],
  [{ kind: 'refuse', status: 404, code: 'stop_not_found' }, 'stopMissing'],
])(
  'the fault %j is reported as %s and keeps the previous pack',
  async (fault, expectedFailure) => {
    const { api, store, readAfterRestart } = await createDownloadedStore();
    api.setFault(fault);

    await store.getState().updatePacks([POSTPLATZ.id], { force: true });

    expect(store.getState().failures[POSTPLATZ.id]).toBe(expectedFailure);
    expect(await readAfterRestart()).toBeDefined();
  }
);

test.each([
  ['truncated', (text) => text.slice(0, -10)],
  ['empty', () => ''],
  [
    'of another format version',
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
])(
  'a pack that is %s is downloaded again',
  async (_description, damageText) => {
    const { core } = await createDownloadedStore();
    await core.fileStorage.setItem(
      FIRST_FILE_KEY,
      damageText(await core.fileStorage.getItem(FIRST_FILE_KEY))
    );
    const restarted = await createOfflineStore(core);

    await restarted.getState().updatePacks([POSTPLATZ.id]);

    expect(await restarted.getState().readPack(POSTPLATZ.id)).toBeDefined();
  }
);

test('the pack of a former favourite is deleted', async () => {
  const { core, store } = await createDownloadedStore();

  await store.getState().updatePacks([]);

  expect(store.getState().packs).toEqual({});
  expect(await core.fileStorage.getItem(FIRST_FILE_KEY)).toBeNull();
});
