import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createServiceContext } from '@/core/services/create-service-context';

import type {
  FavouriteActions,
  FavouritesStore,
} from '../data/favourites-store';
import { type Favourite, listFavourites } from '../domain/favourite';

export const [FavouritesContext, useFavouritesStore] =
  createServiceContext<FavouritesStore>('Favourites');

/** Returns the favourites in display order. */
export function useFavourites(): readonly Favourite[] {
  const records = useStore(useFavouritesStore(), (state) => state.records);
  return useMemo(() => listFavourites(records), [records]);
}

export function useFavourite(stopId: string): Favourite | undefined {
  return useStore(useFavouritesStore(), (state) =>
    state.records.find((record) => record.stopId === stopId && !record.deleted)
  );
}

export function useFavouriteActions(): FavouriteActions {
  return useFavouritesStore().getState();
}
