import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/core/components';
import type { Insets } from '@/core/map/projection';
import { sizes, spacing, useWideLayout } from '@/core/theme';

import { usePadding } from '../../hooks/use-viewport';

const SHEET_CONTENT_HEIGHT = 260;
const MAX_SHEET_FRACTION = 0.46;

export interface MapLayout {
  readonly isWide: boolean;
  /** The area for floating controls, clear of system bars and the tab bar. */
  readonly controlInsets: Insets;
  /** The height of the trip's sheet at its lower detent. */
  readonly sheetHeight: number;
  readonly mapPadding: Insets;
}

export function useMapLayout({
  hasTrip,
}: {
  readonly hasTrip: boolean;
}): MapLayout {
  const isWide = useWideLayout();
  const insets = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { height } = useWindowDimensions();
  const sheetHeight = Math.min(
    bottom + SHEET_CONTENT_HEIGHT,
    height * MAX_SHEET_FRACTION
  );
  const controlInsets = {
    top: insets.top + spacing.md,
    right: insets.right + spacing.lg,
    bottom: bottom + spacing.sm,
    left: insets.left + spacing.lg,
  };
  const mapPadding = usePadding({
    top: controlInsets.top + sizes.control,
    bottom: hasTrip && !isWide ? sheetHeight : bottom,
    left:
      hasTrip && isWide ? controlInsets.left + sizes.sidePanel : insets.left,
  });
  return { isWide, controlInsets, sheetHeight, mapPadding };
}
