import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type {
  LocationPermission,
  LocationProvider,
} from '@/core/location/location-store';

const MAX_POSITION_AGE_MS = 30_000;

function toPermission({
  granted,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export const locationProvider: LocationProvider = {
  getPermission: () =>
    Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(toPermission),
  getPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
      })) ??
      // Android's settings dialog would open again at every periodic refresh.
      (await Location.getCurrentPositionAsync({
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
  openSettings,
};
