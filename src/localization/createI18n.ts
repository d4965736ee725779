import {createInstance, type i18n} from 'i18next';
import {englishCatalogue} from './englishCatalogue';
import {hindiCatalogue} from './hindiCatalogue';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof englishCatalogue};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: {translation: englishCatalogue},
      hi: {translation: hindiCatalogue},
    },
    // React renders strings as text, and users' text must not be interpolated.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  return instance;
}
