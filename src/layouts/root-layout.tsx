import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { renderScreenLayout } from '@/core/navigation/screen-focus';
import { useColors } from '@/core/theme';
import { IntroScreen } from '@/features/onboarding/presentation/intro-screen';
import { useOnboardingStore } from '@/features/onboarding/presentation/onboarding-context';
import { useStopCatalogUpdates } from '@/features/stops/presentation/use-stops';

import { PlusTasks } from './plus-tasks';
import { StorageNotice } from './storage-notice';

export function RootLayout(): ReactElement {
  const backgroundColor = useColors().background;
  const { isIntroCompleted } = useStore(useOnboardingStore());
  useStopCatalogUpdates();

  // The introduction replaces the stack instead of being a route in it, so that
  // a link that started the app still opens afterwards.
  return (
    <>
      <PlusTasks />
      {isIntroCompleted ? (
        <Stack
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor },
          }}
        />
      ) : (
        <IntroScreen />
      )}
      <StorageNotice />
    </>
  );
}
