import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { renderScreenLayout } from '@/core/navigation/screen-focus';
import { useColors, useColorSchemeName } from '@/core/theme';
import { IntroScreen } from '@/features/onboarding/presentation/intro-screen';
import { useOnboardingStore } from '@/features/onboarding/presentation/onboarding-context';
import {
  useSearchIndexing,
  useStopCatalogUpdates,
} from '@/features/stops/presentation/use-stops';

import { PlusTasks } from './plus-tasks';
import { StorageNotice } from './storage-notice';

function RootStack(): ReactElement {
  const { background } = useColors();
  const theme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...theme, colors: { ...theme.colors, background } }}
    >
      <Stack
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="plus"
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const { isIntroCompleted } = useStore(useOnboardingStore());
  useStopCatalogUpdates();
  useSearchIndexing();

  // The introduction replaces the stack instead of being a route in it, so that
  // a link that started the app still opens afterwards.
  return (
    <>
      <PlusTasks />
      {isIntroCompleted ? <RootStack /> : <IntroScreen />}
      <StorageNotice />
    </>
  );
}
