import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { AppState, type NativeEventSubscription, Platform } from 'react-native';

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

async function applyIcon(id: AppIconId): Promise<void> {
  // iOS shows an alert on every call, also when the icon stays the same.
  if (getAppIconName() !== NATIVE_NAMES[id])
    await setAlternateAppIcon(NATIVE_NAMES[id]);
}

/**
 * On Android a change of icon disables the running activity, which can close it,
 * and a second change from that activity leaves two icons. So only the last
 * choice is applied, when the user leaves the app.
 */
function createDeferredSwitcher(): AppIconSwitcher {
  let subscription: NativeEventSubscription | undefined;
  return {
    async setIcon(id) {
      subscription?.remove();
      subscription = AppState.addEventListener('change', (state) => {
        // After a failure, the next change to the background tries again.
        if (state === 'background') applyIcon(id).catch(() => undefined);
      });
    },
  };
}

export const appIconSwitcher: AppIconSwitcher =
  Platform.OS === 'android' ? createDeferredSwitcher() : { setIcon: applyIcon };
