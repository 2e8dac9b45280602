import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services';
import { ServicesProvider } from './services-provider';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface Props {
  readonly services: Promise<Services>;
  readonly children?: ReactNode;
}

/** Provides services and fonts. The splash screen stays until they are loaded. */
export function AppProviders({
  services: pendingServices,
  children,
}: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const [services, setServices] = useState<Services>();
  const isReady =
    services !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => void pendingServices.then(setServices), [pendingServices]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>{children}</ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The app, with `children` above every route. */
export function AppRoot({ services, children }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
