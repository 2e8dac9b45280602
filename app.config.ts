import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import stopIndex from './assets/stop-index.json';
import { createLocales, SYSTEM_TEXTS } from './config/locales';
import {
  createAlternateIconsPlugin,
  createAndroidWidgetPlugin,
  createIosWidgetPlugin,
  getAdaptiveIcon,
} from './config/plugins';
import { type BuildInputs, findReleaseProblems } from './config/release';
import packageJson from './package.json';

const APPLICATION_ID = 'app.bimmel.transit';
const SCHEME = 'bimmel';

const inputs: BuildInputs = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  androidMapKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  iosMapKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  stopCount: stopIndex.stops.length,
};

if (process.env.APP_VARIANT === 'release') {
  const problems = findReleaseProblems(inputs);
  if (problems.length > 0) {
    throw new Error(`Cannot build a release:\n- ${problems.join('\n- ')}`);
  }
}

const config: ExpoConfig = {
  name: 'Bimmel',
  slug: 'bimmel',
  description: 'Bus, tram and train in Saxony',
  version: packageJson.version,
  scheme: SCHEME,
  platforms: ['ios', 'android'],
  // src/platform/kiosk-mode.ts locks phones to portrait at run time.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/default.png',
  locales: createLocales(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: getAdaptiveIcon('default'),
    // The activity aliases of the alternate icons copy this filter. Without it,
    // widget taps and sign-in links stop working after a change of icon.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: SCHEME }],
      },
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-screen-orientation',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: SYSTEM_TEXTS.en.locationPrompt,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/default-foreground.png',
        imageWidth: 240,
        backgroundColor: '#0A7345',
        dark: { backgroundColor: '#0D0F10' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: inputs.androidMapKey,
        iosGoogleMapsApiKey: inputs.iosMapKey,
      },
    ],
    createIosWidgetPlugin(APPLICATION_ID),
    createAndroidWidgetPlugin(),
    // Later plugins run first. This one sets its icons on every Xcode target,
    // so it must run before the widget target exists.
    createAlternateIconsPlugin(),
  ],
  extra: {
    hasMapKey: {
      android: Boolean(inputs.androidMapKey),
      ios: Boolean(inputs.iosMapKey),
    },
  },
};

export default config;
