import { errAsync } from 'neverthrow';

import type { ApiClient, ApiResult } from '@/core/api/api-client';
import type { Schemas } from '@/core/api/types';
import type { FavouritesStore } from '@/features/favourites';
import type { SettingsStore } from '@/features/settings';

import type { Exchange } from '../domain/merge-response';
import {
  findPendingRecords,
  isEmpty,
  type LocalRecords,
  NO_RECORDS,
  overlayRecords,
  type SyncRecords,
} from '../domain/sync-records';
import type { Authorize } from './authorize';
import type { RecordClock } from './record-clock';

/**
 * Exchanges records with one account. What it knows of the server is in memory
 * only: each launch starts with a full download, so no crash can leave a cursor
 * ahead of the stored records.
 */
export interface SyncClient {
  readonly hasPendingRecords: () => boolean;
  /** Sends one request, and stores what `applyResponse` returns, if anything. */
  readonly exchangeRecords: (
    applyResponse: (exchange: Exchange) => LocalRecords | undefined
  ) => ApiResult<void>;
}

export interface SyncClientDependencies {
  readonly api: ApiClient;
  readonly authorize: Authorize;
  readonly recordClock: RecordClock;
  readonly favouritesStore: FavouritesStore;
  readonly settingsStore: SettingsStore;
}

export function createSyncClient({
  api,
  authorize,
  recordClock,
  favouritesStore,
  settingsStore,
}: SyncClientDependencies): SyncClient {
  let server:
    { readonly cursor: string; readonly records: SyncRecords } | undefined;

  function readLocalRecords(): LocalRecords {
    return {
      favourites: favouritesStore.getState().records,
      settings: settingsStore.getState().settings,
    };
  }

  function writeLocalRecords({ favourites, settings }: LocalRecords): void {
    const local = readLocalRecords();
    const isUnchanged =
      favourites.length === local.favourites.length &&
      favourites.every(
        (favourite, index) => favourite === local.favourites[index]
      );
    if (!isUnchanged) favouritesStore.getState().replaceRecords(favourites);
    if (settings !== local.settings)
      settingsStore.getState().replaceSettings(settings);
  }

  function findBatch(): SyncRecords {
    return server
      ? findPendingRecords(readLocalRecords(), server.records)
      : NO_RECORDS;
  }

  function sendBatch(batch: SyncRecords): ApiResult<Schemas['SyncChanges']> {
    const since = server?.cursor;
    return authorize((headers) =>
      isEmpty(batch)
        ? api.get('/sync', { headers, query: { since } })
        : api.put('/sync', {
            headers,
            body: {
              since,
              favourites: [...batch.favourites],
              settings: batch.settings,
            },
          })
    );
  }

  const exchangeRecords: SyncClient['exchangeRecords'] = (applyResponse) => {
    const before = readLocalRecords();
    const sent = findBatch();
    return sendBatch(sent)
      .map(({ cursor, serverTime, ...received }) => {
        recordClock.calibrate(serverTime);
        const merged = applyResponse({
          before,
          local: readLocalRecords(),
          sent,
          received,
          timestamp: recordClock.createTimestamp(),
        });
        if (!merged) return;
        server = {
          cursor,
          records: [sent, received].reduce(
            overlayRecords,
            server?.records ?? NO_RECORDS
          ),
        };
        writeLocalRecords(merged);
      })
      .orElse((failure) => {
        if (failure.code !== 'invalid_cursor' || !server)
          return errAsync(failure);
        // The database was restored from a backup. A full download finds what it has lost.
        server = undefined;
        return exchangeRecords(applyResponse);
      });
  };

  return { hasPendingRecords: () => !isEmpty(findBatch()), exchangeRecords };
}
