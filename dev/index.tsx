import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import demoStopIndex from '@/assets/stop-index.json';
import { createCommonAdapters } from '@/platform/common-adapters';
import type { PhoneAdapters } from '@/platform/phone-adapters';
import { createServices, type Services } from '@/services';

import { createPreviewAdapters } from './preview/preview-adapters';
import { createServerClock, getDevServerUrl } from './server-connection';

async function loadPlatformAdapters(): Promise<PhoneAdapters> {
  if (Platform.OS === 'web') return createPreviewAdapters();
  // Some of the phone's libraries throw when a browser imports them.
  const { createPhoneAdapters } = await import('@/platform/phone-adapters');
  return createPhoneAdapters();
}

async function createDevServices(): Promise<Services> {
  const apiUrl = getDevServerUrl();
  return createServices({
    ...createCommonAdapters(),
    ...(await loadPlatformAdapters()),
    apiUrl,
    clock: await createServerClock(apiUrl),
    loadBundledStopIndex: () => demoStopIndex,
  });
}

const services = createDevServices();

registerRootComponent(() => <AppRoot services={services} />);
