import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, de, es },
    initAsync: false,
    // React renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
