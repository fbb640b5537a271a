import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { FAILURE_KINDS } from '../utils/failures';
import { en } from './en';
import { createFormatters } from './formatters';
import { fr } from './fr';
import { createI18n } from './index';
import { loadLanguage, switchLanguage } from './language';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

function buildFormatters(language) {
  return createFormatters({ t: createI18n(language).t, language });
}

test('French has every English key, with the same placeholders', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

test('every failure kind has a text', () => {
  expect(Object.keys(en.common.failures)).toEqual(expect.arrayContaining(FAILURE_KINDS));
});

test("starts in the phone's first supported language", async () => {
  const getDeviceLanguages = () => ['ak', 'fr', 'en'];
  expect(await loadLanguage({ storage: createMemoryStorage(), getDeviceLanguages })).toBe('fr');
});

test("prefers the user's choice to the phone's language", async () => {
  const storage = createMemoryStorage();
  await switchLanguage({ storage, i18n: createI18n('fr'), language: 'en' });
  expect(await loadLanguage({ storage, getDeviceLanguages: () => ['fr'] })).toBe('en');
});

test.each([
  ['en', '2027-01-09', 'Yesterday'],
  ['en', '2027-01-04', '4 Jan'],
  ['en', '2026-12-25', '25 Dec 2026'],
  ['fr', '2027-01-10', 'Aujourd’hui'],
  ['fr', '2027-01-01', '1er janv.'],
])('in %s on 2027-01-10, formats %s as "%s"', (language, date, expected) => {
  expect(buildFormatters(language).formatDay(date, '2027-01-10')).toBe(expected);
});

test('names a condition that the catalog lacks by its stored name', () => {
  const finding = { conditionKey: 'tar_spot_2030', conditionName: 'Tar spot' };
  expect(buildFormatters('fr').getFindingName('maize', finding)).toBe('Tar spot');
});
