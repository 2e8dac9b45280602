import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack` instead of the router, unless it is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onBack]);
}
