import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

/** Whether the window has room for a side panel. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
