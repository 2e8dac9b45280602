import {
  type Favourite,
  listFavourites,
} from '@/features/favourites/domain/favourite';

import type { Exchange } from './merge-response';
import { indexByStopId, type LocalRecords } from './sync-records';

/** Whether the device's favourites are added to an account or replaced by the account's. */
export type JoinStrategy = 'merge' | 'replace';

function joinFavourites(
  { before, local, received, timestamp }: Exchange,
  strategy: JoinStrategy
): Favourite[] {
  const accountFavourites = listFavourites(received.favourites);
  const favourites = indexByStopId(accountFavourites);
  const favouritesBefore = indexByStopId(before.favourites);
  let sortIndex = accountFavourites.at(-1)?.sortIndex ?? -1;

  for (const favourite of [...local.favourites].sort(
    (a, b) => a.sortIndex - b.sortIndex
  )) {
    const wasEditedDuringRequest =
      favourite.updatedAt !== favouritesBefore.get(favourite.stopId)?.updatedAt;
    const isAddition =
      strategy === 'merge' &&
      !favourite.deleted &&
      !favourites.has(favourite.stopId);
    if (wasEditedDuringRequest || isAddition) {
      sortIndex += 1;
      favourites.set(favourite.stopId, {
        ...favourite,
        sortIndex,
        updatedAt: timestamp,
        sortedAt: timestamp,
      });
    }
  }
  return [...favourites.values()];
}

/**
 * Applies the first response of an account, which has all its records. Earlier
 * local timestamps do not compete with the account's: a fresh install's
 * settings or an old deletion would overwrite them.
 */
export function joinAccount(
  exchange: Exchange,
  strategy: JoinStrategy
): LocalRecords {
  const { before, local, received, timestamp } = exchange;
  const wereSettingsEdited =
    local.settings.updatedAt !== before.settings.updatedAt;
  return {
    favourites: joinFavourites(exchange, strategy),
    settings:
      received.settings && !wereSettingsEdited
        ? received.settings
        : { ...local.settings, updatedAt: timestamp },
  };
}
