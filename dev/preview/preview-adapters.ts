import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PhoneAdapters } from '@/platform/phone-adapters';

import { inertDeviceAdapters } from '../fakes/inert-device-adapters';
import { SvgMap } from '../svg-map';
import { PreviewDateTimePicker } from './preview-date-time-picker';

/** Browser replacements for the adapters that need a phone. */
export function createPreviewAdapters(): PhoneAdapters {
  return {
    ...inertDeviceAdapters,
    fileStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    DateTimePicker: PreviewDateTimePicker,
    MapView: SvgMap,
    setSystemAppearance: (_scheme, backgroundColor) => {
      document.body.style.backgroundColor = backgroundColor;
    },
  };
}
