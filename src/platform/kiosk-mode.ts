import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import type { KioskMode } from '@/features/board/domain/kiosk-mode';

const KEEP_AWAKE_TAG = 'board';
/** Android's threshold, in points, for a tablet's shorter side. */
const TABLET_MIN_WIDTH = 600;

function lockDefaultOrientation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_WIDTH;
  return lockAsync(
    isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP
  );
}

// A tablet in split view refuses an orientation lock; the app then works as it is held.
export const kioskMode: KioskMode = {
  async enter() {
    await Promise.allSettled([
      activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      lockAsync(OrientationLock.LANDSCAPE),
    ]);
  },
  async exit() {
    await Promise.allSettled([
      deactivateKeepAwake(KEEP_AWAKE_TAG),
      lockDefaultOrientation(),
    ]);
  },
  applyDefaultOrientation: () =>
    lockDefaultOrientation().catch(() => undefined),
};
