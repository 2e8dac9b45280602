import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Board, Schemas } from '@/core/api/types';
import { createServiceContext } from '@/core/services/create-service-context';
import { useNowSelector } from '@/core/time/use-now';
import { useFavourites } from '@/features/favourites';
import { useHasPlus, usePeriodicTask } from '@/features/plus';

import type { OfflineStore } from '../data/offline-store';
import type { PackIndex } from '../data/pack-repository';
import { getPackBoard, hasPackExpired, type Pack } from '../domain/pack';

export const [OfflineContext, useOfflineStore] =
  createServiceContext<OfflineStore>('Offline');

/** Keeps the favourites' packs current while Plus is active. A lapse deletes none. */
export function useOfflinePackUpdates(): void {
  const { updatePacks } = useOfflineStore().getState();
  const hasPlus = useHasPlus();
  const favourites = useFavourites();
  usePeriodicTask(
    useCallback(async () => {
      if (hasPlus)
        await updatePacks(favourites.map((favourite) => favourite.stopId));
    }, [hasPlus, favourites, updatePacks])
  );
}

export function usePackIndex(): PackIndex {
  return useStore(useOfflineStore(), (state) => state.packs);
}

/** Returns the readable packs of `stopIds` by stop ID; none without Plus. */
export function usePacks(
  stopIds: readonly string[]
): Readonly<Record<string, Pack | undefined>> {
  const store = useOfflineStore();
  const index = usePackIndex();
  const hasPlus = useHasPlus();
  // A string, so that the effect depends on the IDs and not on the array's identity.
  const joinedStopIds = hasPlus
    ? stopIds.filter((stopId) => stopId in index).join('\n')
    : '';
  const [packs, setPacks] = useState<Record<string, Pack | undefined>>({});

  useEffect(() => {
    if (joinedStopIds === '') return undefined;
    let isCurrent = true;
    const entries = joinedStopIds
      .split('\n')
      .map(
        async (stopId) =>
          [stopId, await store.getState().readPack(stopId)] as const
      );
    void Promise.all(entries).then(
      (loaded) => isCurrent && setPacks(Object.fromEntries(loaded))
    );
    return () => {
      isCurrent = false;
    };
  }, [store, index, joinedStopIds]);

  return useMemo(
    () => (joinedStopIds === '' ? {} : packs),
    [joinedStopIds, packs]
  );
}

interface OfflineBoardsQuery {
  readonly stops: readonly Schemas['BoardQuery'][];
  readonly limit: number;
  readonly enabled: boolean;
}

interface OfflineBoards {
  /** One for each stop whose pack has not run out. */
  readonly boards: readonly Board[];
  /** When the oldest of the packs was downloaded. */
  readonly updatedAt: number;
}

/** Returns the timetable departures from now on, or undefined without Plus or packs. */
export function useOfflineBoards({
  stops,
  limit,
  enabled,
}: OfflineBoardsQuery): OfflineBoards | undefined {
  const packs = usePacks(enabled ? stops.map((stop) => stop.stopId) : []);
  const time = useNowSelector((now) =>
    enabled ? now - (now % millisecondsInMinute) : 0
  );

  const matches = stops.flatMap(({ stopId, lineIds = [] }) => {
    const pack = packs[stopId];
    return pack && !hasPackExpired(pack, time) ? [{ pack, lineIds }] : [];
  });
  if (matches.length === 0) return undefined;
  return {
    boards: matches.map(({ pack, lineIds }) =>
      getPackBoard(pack, { time, lineIds, limit })
    ),
    updatedAt: Math.min(...matches.map(({ pack }) => pack.downloadedAt)),
  };
}
