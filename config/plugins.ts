import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

type Plugin = NonNullable<ExpoConfig['plugins']>[number];

const WIDGET_NAME = 'Departures';
const WIDGET_DESCRIPTION = 'The next departures at a favourite stop.';

/** Declares the iOS widget. The app replaces the stop options at run time. */
export function createIosWidgetPlugin(bundleIdentifier: string): Plugin {
  const stopParameter = {
    title: 'Stop',
    type: 'enum',
    dynamic: true,
    default: 'first',
    values: [{ name: 'First favourite', value: 'first' }],
  };
  const widget = {
    name: WIDGET_NAME,
    displayName: 'Bimmel',
    description: WIDGET_DESCRIPTION,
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
        description: WIDGET_DESCRIPTION,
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
