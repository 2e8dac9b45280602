import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Adapters } from '@/services';

import { appIconSwitcher } from './app-icon';
import { DateTimePicker } from './date-time-picker';
import { fileStorage } from './file-storage';
import { GoogleMap } from './google-map';
import { hasGoogleMapsKey } from './google-map/api-key';
import { kioskMode } from './kiosk-mode';
import { secureStorage } from './secure-storage';
import { widgetHost } from './widgets/widget-host';

export type PhoneAdapters = Pick<
  Adapters,
  | 'fileStorage'
  | 'secureStorage'
  | 'DateTimePicker'
  | 'MapView'
  | 'setSystemAppearance'
  | 'kioskMode'
  | 'appIconSwitcher'
  | 'widgetHost'
>;

/** The adapters whose libraries run only on iOS and Android. */
export function createPhoneAdapters(): PhoneAdapters {
  return {
    fileStorage,
    kioskMode,
    appIconSwitcher,
    widgetHost,
    secureStorage,
    DateTimePicker,
    MapView: hasGoogleMapsKey() ? GoogleMap : null,
    setSystemAppearance: (scheme, backgroundColor) => {
      Appearance.setColorScheme(scheme ?? 'auto');
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
