import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import type { ApiFailure } from '@/core/api/api-failure';
import type { CoreServices } from '@/core/services/core-services';

import { createPack, isPackOutdated } from '../domain/pack';
import {
  createPackRepository,
  type PackIndex,
  type PackRepository,
} from './pack-repository';

const DOWNLOAD_TIMEOUT_MS = 60_000;

type PackFailure = 'download' | 'storage' | 'stopMissing';

interface DownloadProgress {
  readonly stopId: string;
  readonly doneCount: number;
  readonly totalCount: number;
}

interface OfflineState {
  readonly packs: PackIndex;
  /** Why a stop's last download failed, by stop ID. */
  readonly failures: Readonly<Record<string, PackFailure | undefined>>;
  /** Null unless a download runs. */
  readonly progress: DownloadProgress | null;
  readonly readPack: PackRepository['readPack'];
  /**
   * Deletes the packs of all other stops, and downloads those of `stopIds` that are missing, damaged
   * or outdated; with `force`, all of them. Calls run one after the other.
   */
  readonly updatePacks: (
    stopIds: readonly string[],
    options?: { readonly force: boolean }
  ) => Promise<void>;
}

export type OfflineStore = StoreApi<OfflineState>;

type Dependencies = Pick<
  CoreServices,
  'api' | 'clock' | 'deviceStatus' | 'storage' | 'fileStorage'
>;

function toPackFailure(failure: ApiFailure): PackFailure {
  return failure.code === 'stop_not_found' ? 'stopMissing' : 'download';
}

export async function createOfflineStore({
  api,
  clock,
  deviceStatus,
  storage,
  fileStorage,
}: Dependencies): Promise<OfflineStore> {
  const repository = await createPackRepository(storage, fileStorage);
  let lastUpdate = Promise.resolve();

  async function deleteUnusablePacks(
    stopIds: readonly string[]
  ): Promise<void> {
    for (const stopId of Object.keys(repository.getIndex())) {
      const isUsable =
        stopIds.includes(stopId) && (await repository.readPack(stopId));
      if (!isUsable) await repository.deletePack(stopId);
    }
  }

  function needsDownload(stopId: string): boolean {
    const info = repository.getIndex()[stopId];
    return !info || isPackOutdated(info.downloadedAt, clock.now());
  }

  async function downloadPack(
    stopId: string
  ): Promise<Result<void, PackFailure>> {
    return api
      .get('/offline-packs', {
        query: { stopId },
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      })
      .mapErr(toPackFailure)
      .andThen((response) =>
        repository.writePack(stopId, createPack(response, clock.now()))
      );
  }

  return createStore<OfflineState>((set, get) => {
    async function runUpdate(
      stopIds: readonly string[],
      dueFilter: (stopId: string) => boolean
    ): Promise<void> {
      await deleteUnusablePacks(stopIds);
      set({ packs: repository.getIndex() });

      const dueStopIds = stopIds.filter(dueFilter);
      for (const [doneCount, stopId] of dueStopIds.entries()) {
        if (!deviceStatus.getState().isOnline) break;
        set({ progress: { stopId, doneCount, totalCount: dueStopIds.length } });
        const result = await downloadPack(stopId);
        const failure = result.isErr() ? result.error : undefined;
        set({
          packs: repository.getIndex(),
          failures: { ...get().failures, [stopId]: failure },
        });
      }
      set({ progress: null });
    }

    return {
      packs: repository.getIndex(),
      failures: {},
      progress: null,
      readPack: repository.readPack,
      updatePacks(stopIds, options) {
        const startUpdate = (): Promise<void> =>
          runUpdate(stopIds, options?.force ? () => true : needsDownload);
        lastUpdate = lastUpdate.then(startUpdate, startUpdate);
        return lastUpdate;
      },
    };
  });
}
