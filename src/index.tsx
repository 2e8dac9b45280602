import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { systemClock } from './core/time/clock';
import { createHouseAdSlot } from './features/plus/presentation/house-ad';
import { createCommonAdapters } from './platform/common-adapters';
import { createPhoneAdapters } from './platform/phone-adapters';
import { unavailableBilling } from './platform/unavailable-billing';
import { registerAndroidWidget } from './platform/widgets/register-android-widget';
import { createServices } from './services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set.');
}

const services = createServices({
  ...createCommonAdapters(),
  ...createPhoneAdapters(),
  apiUrl,
  clock: systemClock,
  billing: unavailableBilling,
  adSlot: createHouseAdSlot(unavailableBilling),
  loadBundledStopIndex: () => require('@/assets/stop-index.json'),
});

registerAndroidWidget(services);
registerRootComponent(() => <AppRoot services={services} />);
