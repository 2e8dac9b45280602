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
 * On Android each icon is an activity alias. The library enables the new alias
 * and disables the running activity, which can close the app. So only the last
 * choice is applied, when the user leaves the app.
 */
export function createDeferredSwitcher(): AppIconSwitcher {
  let subscription: NativeEventSubscription | undefined;
  let enabledName: string | null | undefined;

  async function applyFromEnabledAlias(id: AppIconId): Promise<void> {
    // From an alias that is already disabled, a change would leave two icons.
    // From the widget's set-up activity, it would disable that activity.
    if (getAppIconName() !== enabledName) return;
    await applyIcon(id);
    enabledName = NATIVE_NAMES[id];
  }

  return {
    async setIcon(id) {
      if (enabledName === undefined) enabledName = getAppIconName();
      subscription?.remove();
      subscription = AppState.addEventListener('change', (state) => {
        // After a failure, the next change to the background tries again.
        if (state === 'background')
          applyFromEnabledAlias(id).catch(() => undefined);
      });
    },
  };
}

export const appIconSwitcher: AppIconSwitcher =
  Platform.OS === 'android' ? createDeferredSwitcher() : { setIcon: applyIcon };
