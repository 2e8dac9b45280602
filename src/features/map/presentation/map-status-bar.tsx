import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useIsScreenFocused } from '@/core/navigation/screen-focus';

import { useMapAppearance } from './hooks/use-map-appearance';

/** Keeps the status bar readable on a basemap that differs from the theme. */
export function MapStatusBar(): ReactElement | null {
  const { basemap } = useMapAppearance();
  return useIsScreenFocused() ? (
    <StatusBar style={basemap.isDark ? 'light' : 'dark'} />
  ) : null;
}
