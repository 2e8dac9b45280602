import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { createCommonAdapters } from '@/platform/common-adapters';
import type { PhoneAdapters } from '@/platform/phone-adapters';
import { registerAndroidWidget } from '@/platform/widgets/register-android-widget';
import { createServices, type Services } from '@/services';

import demoStopIndex from './demo-stops.json';
import { createDevControls } from './menu/dev-controls';
import { DevMenu } from './menu/dev-menu';
import { createPreviewAdapters } from './preview/preview-adapters';
import { createServerClock, getDevServerUrl } from './server-connection';
import { SvgMap } from './svg-map';

async function loadPlatformAdapters(): Promise<PhoneAdapters> {
  if (Platform.OS === 'web') return createPreviewAdapters();
  // Some of the phone's libraries throw when a browser imports them.
  const { createPhoneAdapters } = await import('@/platform/phone-adapters');
  const adapters = createPhoneAdapters();
  // A development build needs no Google Maps key.
  return { ...adapters, MapView: adapters.MapView ?? SvgMap };
}

const apiUrl = getDevServerUrl();
const commonAdapters = createCommonAdapters();
const serverClock = createServerClock(apiUrl);
const devControls = serverClock.then((clock) =>
  createDevControls({ ...commonAdapters, clock })
);

async function createDevServices(): Promise<Services> {
  const { billing, adSlot, locationProvider } = await devControls;
  return createServices({
    ...commonAdapters,
    ...(await loadPlatformAdapters()),
    apiUrl,
    clock: await serverClock,
    billing,
    adSlot,
    locationProvider,
    loadBundledStopIndex: () => demoStopIndex,
  });
}

const services = createDevServices();

registerAndroidWidget(services);
registerRootComponent(() => (
  <AppRoot services={services}>
    <DevMenu controls={devControls} />
  </AppRoot>
));
