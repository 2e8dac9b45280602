import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  lockAsync,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation';

import type { KioskMode } from '@/features/board/domain/kiosk-mode';

const KEEP_AWAKE_TAG = 'board';

// A tablet in split view refuses the orientation lock; the board then works as it is held.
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
      unlockAsync(),
    ]);
  },
};
