import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Reports whether the build has a Google Maps key for this platform. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}
