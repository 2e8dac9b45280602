import type { Favourite } from '@/features/favourites/domain/favourite';
import type { Settings } from '@/features/settings/domain/settings';

const MAX_BATCH_SIZE = 100;

/** A subset of an account's records. */
export interface SyncRecords {
  readonly favourites: readonly Favourite[];
  readonly settings?: Settings;
}

/** All the records of a device. */
export type LocalRecords = Required<SyncRecords>;

export const NO_RECORDS: SyncRecords = { favourites: [] };

export function indexByStopId(
  favourites: readonly Favourite[]
): Map<string, Favourite> {
  return new Map(favourites.map((favourite) => [favourite.stopId, favourite]));
}

/** Returns `base` with each record of `updates` added or replaced. */
export function overlayRecords(
  base: SyncRecords,
  updates: SyncRecords
): SyncRecords {
  return {
    favourites: [
      ...indexByStopId([...base.favourites, ...updates.favourites]).values(),
    ],
    settings: updates.settings ?? base.settings,
  };
}

export function isEmpty(records: SyncRecords): boolean {
  return records.favourites.length === 0 && records.settings === undefined;
}

export function isSameVersion(
  favourite: Favourite,
  other: Favourite | undefined
): boolean {
  return (
    favourite.updatedAt === other?.updatedAt &&
    favourite.sortedAt === other.sortedAt
  );
}

/** Returns the next batch of local records whose version the server does not have. */
export function findPendingRecords(
  local: LocalRecords,
  server: SyncRecords
): SyncRecords {
  const serverFavourites = indexByStopId(server.favourites);
  return {
    favourites: local.favourites
      .filter(
        (favourite) =>
          !isSameVersion(favourite, serverFavourites.get(favourite.stopId))
      )
      .slice(0, MAX_BATCH_SIZE),
    settings:
      local.settings.updatedAt === server.settings?.updatedAt
        ? undefined
        : local.settings,
  };
}
