import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_NAME } from '../src/platform/widgets/widget-name';
import { SYSTEM_TEXTS } from './locales';

type Plugin = NonNullable<ExpoConfig['plugins']>[number];

const { widgetDescription, widgetStop, firstFavourite } = SYSTEM_TEXTS.en;

/** Declares the iOS widget. The app replaces the stop options at run time. */
export function createIosWidgetPlugin(bundleIdentifier: string): Plugin {
  const stopParameter = {
    title: widgetStop,
    type: 'enum',
    dynamic: true,
    default: 'first',
    values: [{ name: firstFavourite, value: 'first' }],
  };
  const widget = {
    name: WIDGET_NAME,
    displayName: 'Bimmel',
    description: widgetDescription,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium'],
      configuration: { title: 'Bimmel', parameters: { stopId: stopParameter } },
    },
  };
  return [
    'expo-widgets',
    {
      bundleIdentifier: `${bundleIdentifier}.widgets`,
      groupIdentifier: `group.${bundleIdentifier}`,
      widgets: [widget],
    },
  ];
}

export function createAndroidWidgetPlugin(): Plugin {
  const params: WithAndroidWidgetsParams = {
    widgets: [
      {
        name: WIDGET_NAME,
        label: 'Bimmel',
        description: widgetDescription,
        minWidth: '250dp',
        minHeight: '130dp',
        targetCellWidth: 4,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        previewImage: './assets/images/widget-preview.png',
        widgetFeatures: 'reconfigurable',
        updatePeriodMillis: 30 * 60 * 1000,
      },
    ],
  };
  return ['react-native-android-widget', params];
}

/** Returns the Android layers of the icon `iconId` in assets/icons. */
export function getAdaptiveIcon(
  iconId: string
): NonNullable<ExpoConfig['android']>['adaptiveIcon'] {
  return {
    foregroundImage: `./assets/icons/${iconId}-foreground.png`,
    backgroundImage: `./assets/icons/${iconId}-background.png`,
    monochromeImage: './assets/icons/monochrome.png',
  };
}

export function createAlternateIconsPlugin(): Plugin {
  const icons = ['Yellow', 'Night', 'Bell'].map((name) => ({
    name,
    ios: `./assets/icons/${name.toLowerCase()}.png`,
    android: getAdaptiveIcon(name.toLowerCase()),
  }));
  return ['expo-alternate-app-icons', icons];
}
