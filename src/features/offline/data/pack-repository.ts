import { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import {
  readStoredValue,
  writeStoredValue,
} from '@/core/storage/persisted-store';

import { type Pack, packSchema } from '../domain/pack';

const packInfoSchema = z.object({
  slot: z.enum(['a', 'b']),
  validTo: z.string(),
  downloadedAt: z.number(),
  sizeBytes: z.number(),
});

type PackInfo = Readonly<z.infer<typeof packInfoSchema>>;

/** The stored packs by stop ID. */
export type PackIndex = Readonly<Record<string, PackInfo>>;

export interface PackRepository {
  readonly getIndex: () => PackIndex;
  /** Resolves to undefined when the pack is missing or damaged. */
  readonly readPack: (stopId: string) => Promise<Pack | undefined>;
  /** A failure leaves the previous pack in place. Must not overlap with another write or deletion. */
  readonly writePack: (
    stopId: string,
    pack: Pack
  ) => ResultAsync<void, 'storage'>;
  readonly deletePack: (stopId: string) => Promise<void>;
}

function getFileKey(stopId: string, slot: PackInfo['slot']): string {
  return `offline-pack.${slot}.${stopId}`;
}

/**
 * Each stop has two file slots. A new pack goes into the unused slot, and one
 * write of the index in `storage` then switches to it, so a replacement is atomic.
 */
export async function createPackRepository(
  storage: KeyValueStorage,
  fileStorage: KeyValueStorage
): Promise<PackRepository> {
  const indexOptions = {
    storage,
    key: 'offline-packs',
    version: 1,
    schema: z.record(z.string(), packInfoSchema),
  };
  let index: PackIndex = (await readStoredValue(indexOptions)) ?? {};
  const cachedPacks = new Map<string, Promise<Pack | undefined>>();

  async function saveIndex(nextIndex: PackIndex): Promise<void> {
    await writeStoredValue(indexOptions, nextIndex);
    index = nextIndex;
  }

  async function loadPack(fileKey: string): Promise<Pack | undefined> {
    try {
      return packSchema.parse(
        JSON.parse((await fileStorage.getItem(fileKey)) ?? '')
      );
    } catch {
      return undefined;
    }
  }

  // A file that cannot be deleted is overwritten by the stop's next download.
  async function deleteFile(
    stopId: string,
    slot: PackInfo['slot']
  ): Promise<void> {
    await fileStorage
      .removeItem(getFileKey(stopId, slot))
      .catch(() => undefined);
  }

  async function replacePack(stopId: string, pack: Pack): Promise<void> {
    const previous = index[stopId];
    const slot = previous?.slot === 'a' ? 'b' : 'a';
    const text = JSON.stringify(pack);
    const sizeBytes = new TextEncoder().encode(text).length;
    await fileStorage.setItem(getFileKey(stopId, slot), text);
    await saveIndex({
      ...index,
      [stopId]: {
        slot,
        sizeBytes,
        validTo: pack.validTo,
        downloadedAt: pack.downloadedAt,
      },
    });
    cachedPacks.set(stopId, Promise.resolve(pack));
    if (previous) await deleteFile(stopId, previous.slot);
  }

  return {
    getIndex: () => index,
    async readPack(stopId) {
      const info = index[stopId];
      if (!info) return undefined;
      const pack =
        cachedPacks.get(stopId) ?? loadPack(getFileKey(stopId, info.slot));
      cachedPacks.set(stopId, pack);
      return pack;
    },
    writePack: (stopId, pack) =>
      ResultAsync.fromPromise(
        replacePack(stopId, pack),
        () => 'storage' as const
      ),
    async deletePack(stopId) {
      const { [stopId]: info, ...otherPacks } = index;
      if (!info) return;
      await saveIndex(otherPacks);
      cachedPacks.delete(stopId);
      await deleteFile(stopId, info.slot);
    },
  };
}
