import type { ExpoConfig } from 'expo/config';

import { WIDGET_NAME } from '../src/platform/widgets/widget-name';

const en = {
  locationPrompt:
    'Bimmel uses your location to show nearby stops and walking times.',
  widgetDescription: 'The next departures at a favourite stop.',
  widgetStop: 'Stop',
  firstFavourite: 'First favourite',
};

/** The texts that the system shows for the app, by language. */
export const SYSTEM_TEXTS = {
  en,
  de: {
    locationPrompt:
      'Bimmel nutzt deinen Standort, um Haltestellen in der Nähe und Gehzeiten anzuzeigen.',
    widgetDescription: 'Die nächsten Abfahrten an einem deiner Favoriten.',
    widgetStop: 'Haltestelle',
    firstFavourite: 'Erster Favorit',
  },
  es: {
    locationPrompt:
      'Bimmel usa tu ubicación para mostrarte las paradas cercanas y el tiempo a pie.',
    widgetDescription: 'Las próximas salidas de una parada favorita.',
    widgetStop: 'Parada',
    firstFavourite: 'Primer favorito',
  },
} satisfies Record<string, typeof en>;

/** The string resource that the Android widget's plugin declares. */
const ANDROID_DESCRIPTION_KEY = `widget_${WIDGET_NAME.toLowerCase()}_description`;

export function createLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(SYSTEM_TEXTS).map(([language, texts]) => [
      language,
      {
        android: { [ANDROID_DESCRIPTION_KEY]: texts.widgetDescription },
        ios: {
          NSLocationWhenInUseUsageDescription: texts.locationPrompt,
          // The widget extension looks its texts up by their English wording.
          'Localizable.strings': {
            [en.widgetDescription]: texts.widgetDescription,
            [en.widgetStop]: texts.widgetStop,
            [en.firstFavourite]: texts.firstFavourite,
          },
        },
      },
    ])
  );
}
