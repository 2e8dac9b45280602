import { selectLanguage } from '@/core/i18n/languages';
import { createLiveClient, type LiveClient } from '@/core/live/live-client';
import type { CoreAdapters, CoreServices } from '@/core/services/core-services';
import { createCoreServices } from '@/core/services/create-core-services';
import { systemClock } from '@/core/time/clock';
import {
  type AccountAdapters,
  type AccountServices,
  createAccountServices,
} from '@/features/account/data/account-services';
import { createRecordClock } from '@/features/account/data/record-clock';
import type { AppIconSwitcher } from '@/features/app-icon/domain/app-icon';
import { createBoardStore } from '@/features/board/data/board-store';
import type { KioskMode } from '@/features/board/domain/kiosk-mode';
import type { BoardServices } from '@/features/board/presentation/board-services';
import {
  createFavouritesStore,
  type FavouritesStore,
} from '@/features/favourites/data/favourites-store';
import {
  createJourneyServices,
  type JourneyServices,
} from '@/features/journeys/presentation/journey-services';
import type { MapServices } from '@/features/map/presentation/map-services';
import {
  createOfflineStore,
  type OfflineStore,
} from '@/features/offline/data/offline-store';
import {
  createOnboardingStore,
  type OnboardingStore,
} from '@/features/onboarding/data/onboarding-store';
import {
  createPlusServices,
  type PlusAdapters,
  type PlusServices,
} from '@/features/plus/presentation/plus-services';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/settings/data/settings-store';
import { createRecentStopsStore } from '@/features/stops/data/recent-stops-store';
import { createStopCatalogStore } from '@/features/stops/data/stop-catalog-store';
import type { StopServices } from '@/features/stops/presentation/use-stops';
import {
  createWidgetService,
  type WidgetService,
} from '@/features/widgets/data/widget-service';
import type { WidgetHost } from '@/features/widgets/domain/widget-snapshot';

/** Everything that differs between a release, the dev entry point and tests. */
export interface Adapters
  extends CoreAdapters, AccountAdapters, PlusAdapters, MapServices {
  /** Replaces the WebSocket client. */
  readonly liveClient?: LiveClient;
  readonly loadBundledStopIndex: () => unknown;
  readonly kioskMode: KioskMode;
  readonly appIconSwitcher: AppIconSwitcher;
  readonly widgetHost: WidgetHost;
}

export interface Services {
  readonly core: CoreServices;
  readonly settings: SettingsStore;
  readonly favourites: FavouritesStore;
  readonly onboarding: OnboardingStore;
  readonly stops: StopServices;
  readonly journeys: JourneyServices;
  readonly plus: PlusServices;
  readonly account: AccountServices;
  readonly offline: OfflineStore;
  readonly board: BoardServices;
  readonly widgets: WidgetService;
  readonly appIconSwitcher: AppIconSwitcher;
  readonly live: LiveClient;
  readonly map: MapServices;
}

/** Builds the dependency graph. Stored state is loaded when the promise resolves. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const core = await createCoreServices(adapters);
  const recordClock = await createRecordClock(core.storage, systemClock);
  const { createTimestamp } = recordClock;

  const settings = await createSettingsStore({
    storage: core.storage,
    defaultLanguage: selectLanguage(core.deviceLanguageCodes),
    createTimestamp,
  });
  await core.i18n.changeLanguage(settings.getState().settings.language);

  const favourites = await createFavouritesStore({ ...core, createTimestamp });
  const onboarding = await createOnboardingStore(core.storage);
  const stops = {
    catalogStore: createStopCatalogStore({ ...adapters, api: core.api }),
    recentStopsStore: await createRecentStopsStore(core.storage),
  };
  const journeys = await createJourneyServices(core.storage);
  const plus = await createPlusServices(core.storage, adapters);
  const offline = await createOfflineStore(core);
  const { kioskMode, widgetHost, appIconSwitcher } = adapters;
  const board = { store: await createBoardStore(core.storage), kioskMode };
  const widgets = await createWidgetService({
    core,
    favourites,
    offline,
    widgetHost,
    entitlementStore: plus.entitlementStore,
  });
  const live =
    adapters.liveClient ?? createLiveClient({ baseUrl: core.apiUrl });
  const map = { MapView: adapters.MapView };
  const account = await createAccountServices({
    ...adapters,
    ...core,
    recordClock,
    deviceClock: systemClock,
    favouritesStore: favourites,
    settingsStore: settings,
    entitlementStore: plus.entitlementStore,
  });

  return {
    core,
    settings,
    favourites,
    onboarding,
    stops,
    journeys,
    plus,
    account,
    offline,
    board,
    widgets,
    appIconSwitcher,
    live,
    map,
  };
}
