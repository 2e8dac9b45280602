import { MAX_BATCH_STOP_COUNT } from '@/core/api/limits';
import type { Board, Schemas } from '@/core/api/types';
import type { CoreServices } from '@/core/services/core-services';
import { type FavouritesStore, listFavourites } from '@/features/favourites';
import type { OfflineStore } from '@/features/offline';
import type { EntitlementStore } from '@/features/plus';

import type {
  WidgetHost,
  WidgetSnapshot,
  WidgetSource,
} from '../domain/widget-snapshot';
import {
  createWidgetStore,
  getWidgetLineIds,
  type WidgetStore,
} from './widget-store';

/** The row limit of `POST /departures/batch`. Favourites past its stop limit get the timetable only. */
const MAX_BATCH_DEPARTURES = 20;

export interface WidgetService {
  readonly store: WidgetStore;
  /** Reads the packs and asks for live departures. Works offline, and without React. */
  readonly loadSnapshot: () => Promise<WidgetSnapshot>;
  readonly updateWidgets: () => Promise<void>;
  /** Refreshes the entitlement and the packs, for a widget whose app stays closed. */
  readonly refreshSources: () => Promise<void>;
}

interface Dependencies {
  readonly core: Pick<CoreServices, 'api' | 'clock' | 'i18n' | 'storage'>;
  readonly favourites: FavouritesStore;
  readonly entitlementStore: EntitlementStore;
  readonly offline: OfflineStore;
  readonly widgetHost: WidgetHost;
}

export async function createWidgetService({
  core,
  favourites,
  entitlementStore,
  offline,
  widgetHost,
}: Dependencies): Promise<WidgetService> {
  const store = await createWidgetStore(core.storage);
  const getHasPlus = (): boolean =>
    entitlementStore.getState().entitlement.active;
  let updateCount = 0;
  let lastPublication = Promise.resolve();

  async function fetchLiveBoards(
    stops: Schemas['BoardQuery'][]
  ): Promise<readonly Board[]> {
    if (stops.length === 0) return [];
    const body = {
      stops: stops.slice(0, MAX_BATCH_STOP_COUNT),
      limit: MAX_BATCH_DEPARTURES,
    };
    return core.api
      .post('/departures/batch', { body })
      .map((batch) => batch.boards)
      .unwrapOr([]);
  }

  async function loadSources(): Promise<WidgetSource[]> {
    const stops = listFavourites(favourites.getState().records).map(
      (favourite) => ({
        stopId: favourite.stopId,
        name: favourite.name,
        town: favourite.town,
        lineIds: [...getWidgetLineIds(store.getState(), favourite)],
      })
    );
    const liveBoards = await fetchLiveBoards(
      stops.map(({ stopId, lineIds }) => ({ stopId, lineIds }))
    );
    return Promise.all(
      stops.map(async (stop) => ({
        ...stop,
        pack: await offline.getState().readPack(stop.stopId),
        liveBoard: liveBoards.find((board) => board.stop.id === stop.stopId),
      }))
    );
  }

  async function loadSnapshot(): Promise<WidgetSnapshot> {
    const hasPlus = getHasPlus();
    const sources = hasPlus ? await loadSources() : [];
    return {
      hasPlus,
      sources,
      updatedAt: core.clock.now(),
      t: core.i18n.getFixedT(null, ['widgets', 'common']),
    };
  }

  return {
    store,
    loadSnapshot,
    async updateWidgets() {
      const updateNumber = ++updateCount;
      const snapshot = await loadSnapshot();
      // A slow update must not overwrite a later one, such as that of a lapse:
      // publications run one after the other, and a superseded one is dropped.
      async function publishSnapshot(): Promise<void> {
        if (updateNumber !== updateCount) return;
        const { stopIdsByWidgetId } = store.getState();
        await widgetHost.publishSnapshot(snapshot, stopIdsByWidgetId);
      }
      lastPublication = lastPublication.then(publishSnapshot, publishSnapshot);
      await lastPublication;
    },
    async refreshSources() {
      await entitlementStore.getState().refreshEntitlement();
      if (!getHasPlus()) return;
      const stopIds = listFavourites(favourites.getState().records).map(
        (favourite) => favourite.stopId
      );
      await offline.getState().updatePacks(stopIds);
    },
  };
}
