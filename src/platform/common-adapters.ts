import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';

import type { Adapters } from '@/services';

import { createDeviceStatusStore } from './device-status';
import { locationProvider } from './location-provider';

type CommonAdapters = Pick<
  Adapters,
  | 'appVersion'
  | 'storage'
  | 'deviceStatus'
  | 'deviceLanguageCodes'
  | 'locationProvider'
  | 'createId'
  | 'hashSha256'
  | 'playHapticFeedback'
  | 'openUrl'
>;

/** The adapters whose libraries need no native code of a particular platform. */
export function createCommonAdapters(): CommonAdapters {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    storage: AsyncStorage,
    deviceStatus: createDeviceStatusStore(),
    deviceLanguageCodes: getLocales().map((locale) => locale.languageCode),
    locationProvider,
    createId: randomUUID,
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    playHapticFeedback: () => void impactAsync(ImpactFeedbackStyle.Light),
    openUrl: async (url) => {
      await (/^https?:/.test(url) ? openBrowserAsync(url) : openURL(url));
    },
  };
}
