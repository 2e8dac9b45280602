import { createHash, randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { systemClock } from '@/core/time/clock';
import { createAccountServices } from '@/features/account/data/account-services';
import { createRecordClock } from '@/features/account/data/record-clock';
import { createFavouritesStore } from '@/features/favourites/data/favourites-store';
import { listFavourites } from '@/features/favourites/domain/favourite';
import { createSettingsStore } from '@/features/settings/data/settings-store';

import { createMemoryStorage } from '../fakes/memory-storage';

export function createAccountAdapters() {
  return {
    secureStorage: createMemoryStorage(),
    hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}

/**
 * Builds the app's real stores and sync code without React, online and with
 * Plus. Passing another device's storages restarts that device.
 */
export async function createSyncDevice({
  api,
  deviceClock = systemClock,
  storage = createMemoryStorage(),
  secureStorage = createMemoryStorage(),
  isOnline = true,
}) {
  const recordClock = await createRecordClock(storage, deviceClock);
  const shared = {
    storage,
    createId: randomUUID,
    createTimestamp: recordClock.createTimestamp,
  };
  const stores = {
    favouritesStore: await createFavouritesStore(shared),
    settingsStore: await createSettingsStore({
      ...shared,
      defaultLanguage: 'en',
    }),
    deviceStatus: createStore(() => ({ isOnline, isForeground: true })),
    entitlementStore: createStore(() => ({ entitlement: { active: true } })),
  };
  const account = await createAccountServices({
    ...createAccountAdapters(),
    ...shared,
    ...stores,
    api,
    secureStorage,
    recordClock,
    deviceClock,
    clock: deviceClock,
  });

  return {
    ...stores,
    ...account,
    storage,
    secureStorage,
    addFavourite: (id) =>
      stores.favouritesStore
        .getState()
        .addFavourite({ id, name: id, town: '', lat: 51, lon: 13 }),
    listStopIds: () =>
      listFavourites(stores.favouritesStore.getState().records).map(
        (favourite) => favourite.stopId
      ),
    getSyncStatus: () => account.syncStore.getState().progress.status,
  };
}
