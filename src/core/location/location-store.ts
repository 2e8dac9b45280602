import { createStore, type StoreApi } from 'zustand';

import type { Position } from '@/core/geo/distance';

/** `denied` can be asked for again; `blocked` changes only in the system settings. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationProvider {
  readonly getPermission: () => Promise<LocationPermission>;
  readonly requestPermission: () => Promise<LocationPermission>;
  /** Rejects when the device cannot determine its position. */
  readonly getPosition: () => Promise<Position>;
  readonly openSettings: () => Promise<void>;
}

export type LocationStatus =
  | { readonly status: 'available'; readonly position: Position }
  | {
      readonly status: 'locating' | 'denied' | 'blocked' | 'unavailable';
      readonly position: null;
    };

export interface LocationState {
  readonly location: LocationStatus;
  /** Reads permission and position without a prompt. */
  readonly refreshLocation: () => Promise<void>;
  /** Prompts for the permission, or opens the system settings when it is blocked. */
  readonly requestLocation: () => Promise<void>;
}

export function createLocationStore(
  provider: LocationProvider
): StoreApi<LocationState> {
  return createStore<LocationState>((set, get) => {
    async function updateLocation(
      getPermission: () => Promise<LocationPermission>
    ): Promise<void> {
      try {
        const permission = await getPermission();
        if (permission !== 'granted') {
          set({ location: { status: permission, position: null } });
          return;
        }
        if (!get().location.position)
          set({ location: { status: 'locating', position: null } });
        set({
          location: {
            status: 'available',
            position: await provider.getPosition(),
          },
        });
      } catch {
        set({ location: { status: 'unavailable', position: null } });
      }
    }

    return {
      location: { status: 'locating', position: null },
      refreshLocation: () => updateLocation(provider.getPermission),
      requestLocation: () =>
        get().location.status === 'blocked'
          ? provider.openSettings()
          : updateLocation(provider.requestPermission),
    };
  });
}
