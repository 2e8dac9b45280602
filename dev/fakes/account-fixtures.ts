import type { Schemas } from '@/core/api/types';

import { createFakeApi, type FakeApi } from './fake-api';

export const CREDENTIALS = {
  email: 'rider@example.org',
  password: 'correct password',
};

export const SESSION: Schemas['Session'] = {
  accountId: 'account-1',
  email: CREDENTIALS.email,
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
};

export function createFavouriteRecord(
  stopId: string,
  changes: Partial<Schemas['Favourite']> = {}
): Schemas['Favourite'] {
  const createdAt = '2027-01-01T12:00:00.000Z';
  return {
    id: stopId,
    stopId,
    name: stopId,
    town: '',
    lat: 51,
    lon: 13,
    lineFilter: [],
    sortIndex: 0,
    deleted: false,
    createdAt,
    updatedAt: createdAt,
    sortedAt: createdAt,
    ...changes,
  };
}

export function createSyncChanges(
  changes: Partial<Schemas['SyncChanges']> = {}
): Schemas['SyncChanges'] {
  return {
    cursor: '1',
    serverTime: new Date().toISOString(),
    favourites: [],
    ...changes,
  };
}

/** A fake API with one empty account, which accepts every request. */
export function createAccountApi(): FakeApi {
  return createFakeApi({
    'POST /auth/sign-up': {},
    'POST /auth/sign-in': SESSION,
    'POST /auth/magic-link': {},
    'POST /auth/link': SESSION,
    'POST /auth/sign-out': {},
    'PUT /account/password': {},
    'DELETE /account': {},
    'GET /sync': () => createSyncChanges(),
    'PUT /sync': ({ body }) => ({ ...createSyncChanges(), ...Object(body) }),
  });
}
