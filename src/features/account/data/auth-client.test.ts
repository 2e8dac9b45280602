import { createAccountApi, CREDENTIALS } from '@dev/fakes/account-fixtures';
import {
  createAccountAdapters,
  createSyncDevice,
} from '@dev/testing/sync-device';

import { createApiClient } from '@/core/api/api-client';

const LINK_REQUEST = { purpose: 'signIn', email: CREDENTIALS.email };

async function createDevice(options = {}) {
  const api = createAccountApi();
  const device = await createSyncDevice({
    ...options,
    api: createApiClient('https://api.test', api.httpAdapter),
  });
  const listBodies = (route) =>
    api.requests
      .filter((request) => request.route === route)
      .map((request) => request.body);
  return { ...device, api, listBodies };
}

test('keeps the tokens in the secure storage only', async () => {
  const { authClient, storage, secureStorage } = await createDevice();

  await authClient.signIn(CREDENTIALS);

  expect(await secureStorage.getItem('session')).toContain('refresh-1');
  expect(await storage.getItem('session')).toBeNull();
});

test('redeems a link after a restart with the verifier of its challenge', async () => {
  const device = await createDevice();
  await device.authClient.sendLink(LINK_REQUEST, 'en');
  const restarted = await createDevice({ secureStorage: device.secureStorage });

  await restarted.authClient.redeemLink('token');

  const [{ codeChallenge }] = device.listBodies('POST /auth/magic-link');
  const [{ codeVerifier }] = restarted.listBodies('POST /auth/link');
  expect(await createAccountAdapters().hashSha256(codeVerifier)).toBe(
    codeChallenge
  );
});

test('keeps an earlier link valid when another is requested', async () => {
  const { authClient, listBodies } = await createDevice();

  await authClient.sendLink(LINK_REQUEST, 'en');
  await authClient.sendLink(LINK_REQUEST, 'en');

  const [first, second] = listBodies('POST /auth/magic-link');
  expect(second.codeChallenge).toBe(first.codeChallenge);
});

test('revokes the refresh token on sign-out', async () => {
  const { authClient, listBodies } = await createDevice();
  await authClient.signIn(CREDENTIALS);

  authClient.signOut();
  await new Promise((resolve) => setTimeout(resolve));

  expect(listBodies('POST /auth/sign-out')).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
});

test('starts signed out when the secure storage is unreadable', async () => {
  const secureStorage = {
    getItem: () => Promise.reject(new Error('The keychain is locked.')),
  };

  const { sessionStore } = await createDevice({ secureStorage });

  expect(sessionStore.getState().session).toBeNull();
});
