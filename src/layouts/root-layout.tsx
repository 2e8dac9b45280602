import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { renderScreenLayout } from '@/core/navigation/screen-focus';
import { useColors } from '@/core/theme';
import { useStopCatalogUpdates } from '@/features/stops/presentation/use-stops';

export function RootLayout(): ReactElement {
  const backgroundColor = useColors().background;
  useStopCatalogUpdates();

  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
    />
  );
}
