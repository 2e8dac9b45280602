import { useIsForeground } from '@/core/device/device-status';
import { useIsScreenFocused } from '@/core/navigation/screen-focus';

/** False behind another screen and in the background. */
export function useIsVisible(): boolean {
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
