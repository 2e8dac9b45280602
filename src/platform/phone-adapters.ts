import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Adapters } from '@/services';

import { DateTimePicker } from './date-time-picker';
import { fileStorage } from './file-storage';
import { GoogleMap } from './google-map';
import { hasGoogleMapsKey } from './google-map/api-key';
import { secureStorage } from './secure-storage';

export type PhoneAdapters = Pick<
  Adapters,
  | 'fileStorage'
  | 'secureStorage'
  | 'DateTimePicker'
  | 'MapView'
  | 'setSystemAppearance'
>;

/** The adapters whose libraries run only on iOS and Android. */
export function createPhoneAdapters(): PhoneAdapters {
  return {
    fileStorage,
    secureStorage,
    DateTimePicker,
    MapView: hasGoogleMapsKey() ? GoogleMap : null,
    setSystemAppearance: (scheme, backgroundColor) => {
      Appearance.setColorScheme(scheme ?? 'unspecified');
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
