// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { fr } from './fr';

export const LANGUAGES = ['en', 'fr'];

/** Returns an initialised i18next instance for `language`, one of `LANGUAGES`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
