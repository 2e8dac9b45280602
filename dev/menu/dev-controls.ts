import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Position } from '@/core/geo/distance';
import type { LocationProvider } from '@/core/location/location-store';
import type { CoreAdapters } from '@/core/services/core-services';
import { createPersistedStore } from '@/core/storage/persisted-store';
import type { PlusAdapters } from '@/features/plus/presentation/plus-services';

import { AD_MODES, createFakeAdSlot } from '../fakes/fake-ad-slot';
import {
  createFakeBilling,
  type FakeBilling,
  fakeBillingSchema,
} from '../fakes/fake-billing';

export const LOCATION_MODES = [
  'device',
  'Dresden',
  'Leipzig',
  'Chemnitz',
  'Görlitz',
  'Plauen',
  'denied',
  'blocked',
] as const;

type LocationMode = (typeof LOCATION_MODES)[number];

const POSITIONS: Partial<Record<LocationMode, Position>> = {
  Dresden: { lat: 51.0497, lon: 13.7363 },
  Leipzig: { lat: 51.3427, lon: 12.3797 },
  Chemnitz: { lat: 50.8324, lon: 12.9209 },
  Görlitz: { lat: 51.1521, lon: 14.9869 },
  Plauen: { lat: 50.4979, lon: 12.1365 },
};

const optionsSchema = z.object({
  adMode: z.enum(AD_MODES).default('house'),
  locationMode: z.enum(LOCATION_MODES).default('device'),
});

type DevOptions = z.infer<typeof optionsSchema>;

/** The fakes that the dev menu drives. Their state survives a reload. */
export interface DevControls extends PlusAdapters {
  readonly billing: FakeBilling;
  readonly locationProvider: LocationProvider;
  readonly optionsStore: StoreApi<DevOptions>;
}

function overrideLocation(
  device: LocationProvider,
  getMode: () => LocationMode
): LocationProvider {
  function overridePermission(
    readPermission: LocationProvider['getPermission']
  ): LocationProvider['getPermission'] {
    return async () => {
      const mode = getMode();
      if (mode === 'device') return readPermission();
      return mode === 'denied' || mode === 'blocked' ? mode : 'granted';
    };
  }
  return {
    ...device,
    getPermission: overridePermission(device.getPermission),
    requestPermission: overridePermission(device.requestPermission),
    getPosition: async () => POSITIONS[getMode()] ?? device.getPosition(),
  };
}

export async function createDevControls({
  storage,
  clock,
  locationProvider,
}: Pick<
  CoreAdapters,
  'storage' | 'clock' | 'locationProvider'
>): Promise<DevControls> {
  function loadStore<T extends object>(
    key: string,
    schema: z.ZodType<T>
  ): Promise<StoreApi<T>> {
    return createPersistedStore({
      storage,
      key,
      version: 1,
      schema,
      initialState: schema.parse({}),
      createActions: () => ({}),
    });
  }

  const optionsStore = await loadStore('dev.options', optionsSchema);
  const billing = createFakeBilling(
    await loadStore('dev.billing', fakeBillingSchema),
    clock
  );
  return {
    optionsStore,
    billing,
    adSlot: createFakeAdSlot(billing, () => optionsStore.getState().adMode),
    locationProvider: overrideLocation(
      locationProvider,
      () => optionsStore.getState().locationMode
    ),
  };
}
