import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsScreenFocused } from './screen-focus';

/**
 * Sends Android's back button to `onBack` instead of the router, unless it is
 * undefined. Of several handlers, the one that became active last is called.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = useIsScreenFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isActive]);
}
