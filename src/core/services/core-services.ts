import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import type { i18n } from 'i18next';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/core/api/api-client';
import type { DateTimePickerProps } from '@/core/device/date-time-picker';
import type { DeviceStatusStore } from '@/core/device/device-status';
import type {
  LocationProvider,
  LocationState,
} from '@/core/location/location-store';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { MonitoredStorage } from '@/core/storage/monitored-storage';
import type { Clock } from '@/core/time/clock';

import { createServiceContext } from './create-service-context';

/** What an entry point supplies to every feature. */
export interface CoreAdapters {
  readonly apiUrl: string;
  /** Replaces axios's network transport. */
  readonly httpAdapter?: AxiosAdapter;
  readonly appVersion: string;
  readonly clock: Clock;
  /** For small values. */
  readonly storage: KeyValueStorage;
  /** For values of any size that the app can download again. */
  readonly fileStorage: KeyValueStorage;
  readonly deviceStatus: DeviceStatusStore;
  readonly deviceLanguageCodes: readonly (string | null)[];
  readonly locationProvider: LocationProvider;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
  readonly createId: () => string;
  readonly playHapticFeedback: () => void;
  /** Opens a web address in the in-app browser, and any other in its app. */
  readonly openUrl: (url: string) => Promise<void>;
  /** Makes system controls follow the theme; null follows the system. */
  readonly setSystemAppearance: (
    scheme: 'light' | 'dark' | null,
    backgroundColor: string
  ) => void;
}

export interface CoreServices extends CoreAdapters {
  readonly storage: MonitoredStorage;
  readonly api: ApiClient;
  /** For `useServerQuery`, which reports a slow request and keeps waiting for it. */
  readonly queryApi: ApiClient;
  readonly queryClient: QueryClient;
  /** The hashes of the queries whose running request is slow. */
  readonly slowQueriesStore: StoreApi<readonly string[]>;
  readonly i18n: i18n;
  readonly nowStore: StoreApi<number>;
  readonly locationStore: StoreApi<LocationState>;
}

export const [CoreServicesContext, useCoreServices] =
  createServiceContext<CoreServices>('CoreServices');
