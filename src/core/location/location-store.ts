import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand';

import type { Position } from '@/core/geo/distance';
import type { Clock } from '@/core/time/clock';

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

/** A fix often fails indoors or in a tunnel; the last position serves for this long. */
const POSITION_LIFETIME_MS = 5 * millisecondsInMinute;

export function createLocationStore(
  provider: LocationProvider,
  clock: Clock
): StoreApi<LocationState> {
  let locatedAt = -Infinity;

  function isPositionUsable({ position }: LocationStatus): boolean {
    return position !== null && clock.now() - locatedAt < POSITION_LIFETIME_MS;
  }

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
        const position = await provider.getPosition();
        locatedAt = clock.now();
        set({ location: { status: 'available', position } });
      } catch {
        if (!isPositionUsable(get().location))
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
