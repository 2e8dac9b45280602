import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Adapters } from '@/services';

import { DateTimePicker } from './date-time-picker';
import { fileStorage } from './file-storage';

export type PhoneAdapters = Pick<
  Adapters,
  'fileStorage' | 'DateTimePicker' | 'setSystemAppearance'
>;

/** The adapters whose libraries run only on iOS and Android. */
export function createPhoneAdapters(): PhoneAdapters {
  return {
    fileStorage,
    DateTimePicker,
    setSystemAppearance: (scheme, backgroundColor) => {
      Appearance.setColorScheme(scheme ?? 'unspecified');
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
