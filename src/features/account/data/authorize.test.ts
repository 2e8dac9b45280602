import { SESSION } from '@dev/fakes/account-fixtures';
import { createFakeApi } from '@dev/fakes/fake-api';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { errAsync, okAsync } from 'neverthrow';

import { createApiClient } from '@/core/api/api-client';
import { ApiFailure } from '@/core/api/api-failure';

import { createAuthorize } from './authorize';
import { createSessionStore } from './session-store';

const RENEWED_SESSION = {
  ...SESSION,
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
};

function requireRenewedToken(headers) {
  return headers.Authorization === 'Bearer access-2'
    ? okAsync('done')
    : errAsync(
        new ApiFailure({
          kind: 'refused',
          code: 'invalid_access_token',
          message: '',
        })
      );
}

async function createExpiredSession() {
  const api = createFakeApi({ 'POST /auth/refresh': RENEWED_SESSION });
  const sessionStore = await createSessionStore(createMemoryStorage());
  sessionStore.setState({ session: { ...SESSION, signedInAt: 1 } });
  const authorize = createAuthorize(
    createApiClient('https://api.test', api.httpAdapter),
    sessionStore
  );
  return {
    api,
    sessionStore,
    sendRequest: () => authorize(requireRenewedToken).unwrapOr('failed'),
  };
}

test('serves concurrent requests with one refresh', async () => {
  const { api, sendRequest } = await createExpiredSession();

  const results = await Promise.all([
    sendRequest(),
    sendRequest(),
    sendRequest(),
  ]);

  expect(results).toEqual(['done', 'done', 'done']);
  expect(api.requests).toHaveLength(1);
});

test('stores the rotated refresh token', async () => {
  const { sessionStore, sendRequest } = await createExpiredSession();

  await sendRequest();

  expect(sessionStore.getState().session.refreshToken).toBe('refresh-2');
});

test('stays signed in when a refresh fails temporarily', async () => {
  const { api, sendRequest } = await createExpiredSession();
  api.setFault({ kind: 'refuse', status: 503 });
  await sendRequest();

  api.setFault(null);

  expect(await sendRequest()).toBe('done');
});

test('signs out when the server has ended the session', async () => {
  const { api, sessionStore, sendRequest } = await createExpiredSession();
  api.setFault({ kind: 'refuse', status: 401, code: 'session_ended' });

  await sendRequest();

  expect(sessionStore.getState()).toMatchObject({
    session: null,
    wasSessionEnded: true,
  });
});

test('does not undo a sign-out made during a refresh', async () => {
  const { api, sessionStore, sendRequest } = await createExpiredSession();
  api.setResponse('POST /auth/refresh', () => {
    sessionStore.setState({ session: null });
    return RENEWED_SESSION;
  });

  await sendRequest();

  expect(sessionStore.getState()).toMatchObject({
    session: null,
    wasSessionEnded: false,
  });
});
