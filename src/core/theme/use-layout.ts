import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, sizes } from './tokens';

/** Whether the window has room for a side panel. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}

/** Whether a small window or large text leaves too little room for columns of text. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowLayoutMaxWidth;
}

/** Returns the system's font scale, from 1 to `limit`, for shapes that grow with their text. */
export function useFontScale(limit = COMPACT_FONT_SCALE_LIMIT): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), limit);
}
