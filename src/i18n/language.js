import { LANGUAGES } from './index';

const STORAGE_KEY = 'leafscout-language';

/** Returns the language that the user chose, else the phone's first supported one, else English. */
export async function loadLanguage({ storage, getDeviceLanguages }) {
  const candidates = [await storage.getItem(STORAGE_KEY), ...getDeviceLanguages()];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

/** Switches `i18n` to `language`, and stores the choice for the next start. */
export async function switchLanguage({ storage, i18n, language }) {
  await i18n.changeLanguage(language);
  await storage.setItem(STORAGE_KEY, language);
}
