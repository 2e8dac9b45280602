import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useIsScreenFocused } from './screen-focus';

/** Sends Android's back button to `onBack` instead of the router, unless it is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isScreenFocused = useIsScreenFocused();
  useEffect(() => {
    if (!onBack || !isScreenFocused) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onBack, isScreenFocused]);
}
