// Runs the app's sync code in Node against the real server and database.
import { createSyncDevice } from '@dev/testing/sync-device';
import { expect, test } from '@playwright/test';
import { AxiosError, getAdapter } from 'axios';

import { createApiClient } from '@/core/api/api-client';

import { API_URL } from './support/environment';
import { createEmail, readLatestMail } from './support/inbox';

const SEEDS = [1, 2, 3, 4, 5];
const STEP_COUNT = 200;
const MINUTE_MS = 60_000;
const CLOCK_SKEWS_MS = [-10 * MINUTE_MS, 0, 90 * MINUTE_MS];
/** Stops that every device stars, edits and removes again and again. */
const CONTESTED_STOP_IDS = ['contested-1', 'contested-2', 'contested-3'];
const PASSWORD = 'correct password';

/** Park and Miller's generator. */
function createRandom(seed: number) {
  let state = seed * 7919;
  const pickIndex = (count: number) =>
    (state = (state * 48271) % 2147483647) % count;
  return {
    pickIndex,
    pickItem: <T>(items: readonly T[]) => items[pickIndex(items.length)],
  };
}

async function createDevice(skewMs: number) {
  const conditions = { skewMs, losesResponses: false };
  const api = createApiClient(API_URL, async (config) => {
    const response = await getAdapter('http')(config);
    if (conditions.losesResponses)
      throw new AxiosError('The response was lost.');
    return response;
  });
  const options = {
    api,
    deviceClock: { now: () => Date.now() + conditions.skewMs },
  };
  return { conditions, options, app: await createSyncDevice(options) };
}

type Device = Awaited<ReturnType<typeof createDevice>>;

const syncDevice = (device: Device) =>
  device.app.syncStore.getState().syncNow();

async function restartDevice(device: Device): Promise<void> {
  const { deviceStatus, storage, secureStorage } = device.app;
  const { isOnline } = deviceStatus.getState();
  deviceStatus.setState({ isOnline: false });
  await syncDevice(device);
  device.app = await createSyncDevice({
    ...device.options,
    storage,
    secureStorage,
    isOnline,
  });
}

async function createSignedInDevices(): Promise<Device[]> {
  const devices = await Promise.all(CLOCK_SKEWS_MS.map(createDevice));
  const [first, ...others] = devices.map((device) => device.app.authClient);
  const credentials = { email: createEmail(), password: PASSWORD };
  await first.sendLink({ purpose: 'signUp', ...credentials }, 'en');
  await first.redeemLink(
    new URL((await readLatestMail(credentials.email)).link).searchParams.get(
      'token'
    )
  );
  for (const authClient of others) await authClient.signIn(credentials);
  await syncAllDevices(devices);
  return devices;
}

/** The first round uploads every edit, and the second downloads them. */
async function syncAllDevices(devices: readonly Device[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.conditions.losesResponses = false;
    device.app.deviceStatus.setState({ isOnline: true });
    await syncDevice(device);
    expect(device.app.getSyncStatus()).toBe('synced');
  }
}

/** Returns the stops that were starred once and never removed. An edit starts a sync that later steps overlap. */
async function runRandomSteps(
  devices: readonly Device[],
  seed: number
): Promise<Set<string>> {
  const { pickIndex, pickItem } = createRandom(seed);
  const expectedStopIds = new Set<string>();

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = pickItem(devices);
    const { app, conditions } = device;
    const favourites = app.favouritesStore.getState();
    const stopIds = app.listStopIds();
    const stopId = pickItem(stopIds);
    const starNewStop = () => {
      app.addFavourite(`unique-${step}`);
      expectedStopIds.add(`unique-${step}`);
    };
    const removeStop = () => {
      favourites.removeFavourite(stopId);
      expectedStopIds.delete(stopId);
    };
    const actions = [
      starNewStop,
      starNewStop,
      () => app.addFavourite(pickItem(CONTESTED_STOP_IDS)),
      () =>
        favourites.setLineFilter(pickItem(CONTESTED_STOP_IDS), [
          `line-${step}`,
        ]),
      () =>
        app.settingsStore
          .getState()
          .updateSettings({ mapStyle: `style-${step}` }),
      () => app.deviceStatus.setState({ isOnline: pickIndex(2) === 0 }),
      () => (conditions.losesResponses = pickIndex(3) === 0),
      () => (conditions.skewMs += (pickIndex(241) - 120) * MINUTE_MS),
      () => syncDevice(device),
      () => restartDevice(device),
      ...(stopId
        ? [
            removeStop,
            () => favourites.moveFavourite(stopId, pickIndex(stopIds.length)),
          ]
        : []),
    ];
    await pickItem(actions)();
  }
  return expectedStopIds;
}

function readRecords({ app }: Device) {
  return {
    favourites: [...app.favouritesStore.getState().records].sort((a, b) =>
      a.stopId.localeCompare(b.stopId)
    ),
    settings: app.settingsStore.getState().settings,
  };
}

for (const seed of SEEDS) {
  test(`three devices with offline edits and skewed clocks converge and lose no favourite, seed ${seed}`, async () => {
    const devices = await createSignedInDevices();

    const expectedStopIds = await runRandomSteps(devices, seed);
    await syncAllDevices(devices);

    const [first, ...others] = devices;
    for (const device of others)
      expect(readRecords(device)).toEqual(readRecords(first));
    expect(
      new Set(
        first.app.listStopIds().filter((stopId) => stopId.startsWith('unique'))
      )
    ).toEqual(expectedStopIds);
  });
}

test('a reorder on an offline device with a slow clock merges with an addition and a deletion', async () => {
  const devices = await createSignedInDevices();
  const [slow, accurate] = devices.map((device) => device.app);
  ['A', 'B', 'C'].forEach(slow.addFavourite);
  await syncAllDevices(devices);
  slow.deviceStatus.setState({ isOnline: false });

  accurate.addFavourite('D');
  accurate.favouritesStore.getState().removeFavourite('B');
  slow.favouritesStore.getState().moveFavourite('C', 0);
  await syncAllDevices(devices);

  for (const { app } of devices)
    expect(app.listStopIds()).toEqual(['C', 'A', 'D']);
});
