import {
  createAccountApi,
  createFavouriteRecord,
  createSyncChanges,
  CREDENTIALS,
  SESSION,
} from '@dev/fakes/account-fixtures';
import { createSyncDevice } from '@dev/testing/sync-device';

import { createApiClient } from '@/core/api/api-client';

import { SYNC_RETRY_DELAY_MS } from './sync-store';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-13T07:00:00Z') })
);

const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function createDevice(options = {}) {
  const api = createAccountApi();
  const device = await createSyncDevice({
    ...options,
    api: createApiClient('https://api.test', api.httpAdapter),
  });
  return {
    ...device,
    api,
    async signIn(accountId = SESSION.accountId) {
      api.setResponse('POST /auth/sign-in', { ...SESSION, accountId });
      await device.authClient.signIn(CREDENTIALS);
      await flushRequests();
    },
    /** Returns the sync requests since the last call. */
    async takeRequests() {
      await flushRequests();
      return api.requests
        .splice(0)
        .filter((request) => request.route.endsWith('/sync'));
    },
  };
}

async function createSyncedDevice() {
  const device = await createDevice();
  device.addFavourite('A');
  await device.signIn();
  await device.takeRequests();
  return device;
}

const listSentStopIds = (requests) =>
  requests
    .flatMap((request) => request.body?.favourites ?? [])
    .map((favourite) => favourite.stopId);

test('sends nothing without an account', async () => {
  const device = await createDevice();

  device.addFavourite('A');
  await flushRequests();

  expect(device.api.requests).toEqual([]);
});

test('sends only the edited record after an edit', async () => {
  const device = await createSyncedDevice();

  device.addFavourite('B');

  const requests = await device.takeRequests();
  expect(requests).toMatchObject([
    { route: 'PUT /sync', body: { since: '1', favourites: [{ stopId: 'B' }] } },
  ]);
  expect(requests[0].body.settings).toBeUndefined();
});

test('asks for changes on return to the foreground', async () => {
  const device = await createSyncedDevice();

  device.deviceStatus.setState({ isForeground: false });
  device.deviceStatus.setState({ isForeground: true });

  expect(await device.takeRequests()).toMatchObject([
    { route: 'GET /sync', query: { since: '1' } },
  ]);
});

test('sends an offline edit on reconnect', async () => {
  const device = await createSyncedDevice();
  device.deviceStatus.setState({ isOnline: false });
  device.addFavourite('B');
  expect(await device.takeRequests()).toEqual([]);

  device.deviceStatus.setState({ isOnline: true });

  expect(listSentStopIds(await device.takeRequests())).toEqual(['B']);
});

test('sends an unsynced edit after a restart', async () => {
  const { deviceStatus, addFavourite, storage, secureStorage } =
    await createSyncedDevice();
  deviceStatus.setState({ isOnline: false });
  addFavourite('B');

  const restarted = await createDevice({ storage, secureStorage });

  expect(listSentStopIds(await restarted.takeRequests())).toContain('B');
});

test('sends an edit made during a sync', async () => {
  const device = await createSyncedDevice();
  device.addFavourite('B');

  device.favouritesStore.getState().removeFavourite('B');

  const requests = await device.takeRequests();
  expect(requests.map(({ body }) => body.favourites[0].deleted)).toEqual([
    false,
    true,
  ]);
  expect(device.listStopIds()).toEqual(['A']);
});

test('sends many favourites in batches of 100', async () => {
  const device = await createDevice();
  for (let index = 0; index < 250; index++)
    device.addFavourite(`stop-${index}`);

  await device.signIn();

  const [, ...uploads] = await device.takeRequests();
  expect(uploads.map(({ body }) => body.favourites.length)).toEqual([
    100, 100, 50,
  ]);
});

test('retries a refused sync after a delay', async () => {
  const device = await createSyncedDevice();
  device.api.setFault({ kind: 'refuse' });
  device.addFavourite('B');
  expect(await device.takeRequests()).toHaveLength(1);
  device.api.setFault(null);

  await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

  expect(listSentStopIds(await device.takeRequests())).toEqual(['B']);
});

test('uploads everything again when the server rejects the cursor', async () => {
  const device = await createSyncedDevice();
  device.api.setFault(
    { kind: 'refuse', status: 400, code: 'invalid_cursor' },
    'PUT /sync'
  );
  device.api.setResponse('GET /sync', () => {
    device.api.setFault(null, 'PUT /sync');
    return createSyncChanges();
  });

  device.addFavourite('B');

  expect(listSentStopIds((await device.takeRequests()).slice(1))).toEqual([
    'A',
    'B',
  ]);
});

test('stops syncing and keeps local data when Plus lapses', async () => {
  const device = await createSyncedDevice();

  device.entitlementStore.setState({ entitlement: { active: false } });
  device.addFavourite('B');

  expect(await device.takeRequests()).toEqual([]);
  expect(device.listStopIds()).toEqual(['A', 'B']);
});

test('keeps local data on sign-out', async () => {
  const device = await createSyncedDevice();

  device.authClient.signOut();
  await flushRequests();

  expect(device.listStopIds()).toEqual(['A']);
});

test('ignores a response that arrives after sign-out', async () => {
  const device = await createSyncedDevice();
  device.api.setResponse('GET /sync', () => {
    device.authClient.signOut();
    return createSyncChanges({ favourites: [createFavouriteRecord('B')] });
  });

  await device.syncStore.getState().syncNow();

  expect(device.listStopIds()).toEqual(['A']);
});

test('resumes without a question for the same account', async () => {
  const device = await createSyncedDevice();
  device.authClient.signOut();

  await device.signIn();

  expect(device.getSyncStatus()).toBe('synced');
});

test('sends nothing to another account before the user chooses', async () => {
  const device = await createSyncedDevice();
  device.authClient.signOut();

  await device.signIn('account-2');

  expect(device.getSyncStatus()).toBe('otherAccount');
  expect(await device.takeRequests()).toEqual([]);
});

test.each([
  ['merge', ['A']],
  ['replace', []],
])(
  'takeover by %s sends %j to the other account',
  async (strategy, expected) => {
    const device = await createSyncedDevice();
    device.authClient.signOut();
    await device.signIn('account-2');

    device.syncStore.getState().confirmTakeover(strategy);

    expect(listSentStopIds(await device.takeRequests())).toEqual(expected);
  }
);
