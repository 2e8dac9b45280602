import type { Favourite } from '@/features/favourites/domain/favourite';

import {
  indexByStopId,
  isSameVersion,
  type LocalRecords,
  type SyncRecords,
} from './sync-records';

/** One request to the server, and the device's records around it. */
export interface Exchange {
  /** The device's records when the request left. */
  readonly before: LocalRecords;
  /** The device's records now. */
  readonly local: LocalRecords;
  readonly sent: SyncRecords;
  readonly received: SyncRecords;
  /** A timestamp later than all those in `received`. */
  readonly timestamp: string;
}

interface Conflict<T> {
  readonly before: T | undefined;
  readonly local: T;
  readonly received: T;
  readonly wasSent: boolean;
  readonly timestamp: string;
}

/** Returns the record whose fields under the timestamp `version` win. */
function resolveConflict<
  Version extends string,
  T extends Record<Version, string>,
>(
  version: Version,
  { before, local, received, wasSent, timestamp }: Conflict<T>
): T {
  const isLocalLater =
    Date.parse(local[version]) > Date.parse(received[version]);
  const wasEditedDuringRequest = local[version] !== before?.[version];
  if (wasEditedDuringRequest) {
    return isLocalLater ? local : { ...local, [version]: timestamp };
  }
  // The server has already ruled on a sent record, and may have clamped its timestamp.
  return isLocalLater && !wasSent ? local : received;
}

function mergeFavourite(conflict: Conflict<Favourite>): Favourite {
  const { sortIndex, sortedAt } = resolveConflict('sortedAt', conflict);
  return { ...resolveConflict('updatedAt', conflict), sortIndex, sortedAt };
}

function mergeFavourites(exchange: Exchange): Favourite[] {
  const before = indexByStopId(exchange.before.favourites);
  const sent = indexByStopId(exchange.sent.favourites);
  const favourites = indexByStopId(exchange.local.favourites);

  for (const received of exchange.received.favourites) {
    const { stopId } = received;
    const local = favourites.get(stopId);
    const merged = local
      ? mergeFavourite({
          before: before.get(stopId),
          local,
          received,
          wasSent: sent.has(stopId),
          timestamp: exchange.timestamp,
        })
      : received;
    const isSyncedDeletion = merged.deleted && isSameVersion(merged, received);
    if (isSyncedDeletion) {
      favourites.delete(stopId);
    } else {
      favourites.set(stopId, merged);
    }
  }
  return [...favourites.values()];
}

/** Applies a response by last write wins. An edit made during the request always wins. */
export function mergeResponse(exchange: Exchange): LocalRecords {
  const { before, local, sent, received, timestamp } = exchange;
  return {
    favourites: mergeFavourites(exchange),
    settings: received.settings
      ? resolveConflict('updatedAt', {
          before: before.settings,
          local: local.settings,
          received: received.settings,
          wasSent: sent.settings !== undefined,
          timestamp,
        })
      : local.settings,
  };
}
