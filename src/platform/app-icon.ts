import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import type {
  AppIconId,
  AppIconSwitcher,
} from '@/features/app-icon/domain/app-icon';

/** The names that config/plugins.ts declares. */
const NATIVE_NAMES = {
  default: null,
  yellow: 'Yellow',
  night: 'Night',
  bell: 'Bell',
} as const satisfies Record<AppIconId, string | null>;

export const appIconSwitcher: AppIconSwitcher = {
  async setIcon(id) {
    // iOS shows an alert on every call, also when the icon stays the same.
    if (getAppIconName() !== NATIVE_NAMES[id])
      await setAlternateAppIcon(NATIVE_NAMES[id]);
  },
};
