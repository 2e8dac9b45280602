export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};

/** Returns the first supported language of `languageCodes`, else English. */
export function selectLanguage(
  languageCodes: readonly (string | null)[]
): Language {
  const [language = 'en'] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code)
  );
  return language;
}
