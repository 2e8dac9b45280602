import { useWindowDimensions } from 'react-native';

import { sizes } from './tokens';

/** Whether the window has room for a side panel. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}

/** Whether a small window or large text leaves too little room for columns of text. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowLayoutMaxWidth;
}
