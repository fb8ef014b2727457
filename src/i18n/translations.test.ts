import { flattenObject, isEqual, without } from 'es-toolkit';

import { english } from './english';
import { i18n, setLanguage } from './i18n';
import { LANGUAGE_LOADERS } from './language-loaders';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

const englishStrings = flattenObject(english);

function getEnglishText(key) {
  return englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
}

/** A form for zero, one or two may spell its count as a word. */
function listRequiredPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
  return /_(zero|one|two)$/.test(key) ? without(placeholders, COUNT_PLACEHOLDER) : placeholders;
}

describe.each(Object.entries(LANGUAGE_LOADERS))('%s', (language, loader) => {
  const strings = flattenObject(loader.loadStrings());
  const keys = Object.keys(strings);

  test('has every key, in each of its plural forms', () => {
    loader.loadPluralRules();
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)),
    );

    expect([...keys].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English', () => {
    const mismatchedKeys = keys.filter(
      (key) =>
        !isEqual(
          listRequiredPlaceholders(key, strings[key]),
          listRequiredPlaceholders(key, getEnglishText(key)),
        ),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('equals the English in at most 5% of its strings', () => {
    const untranslatedKeys = keys.filter((key) => strings[key] === englishStrings[key]);

    expect(untranslatedKeys.length / keys.length).toBeLessThanOrEqual(0.05);
  });
});

test('loads only the language in use', () => {
  setLanguage('ta');

  expect(i18n.hasResourceBundle('ta', 'translation')).toBe(true);
  expect(i18n.hasResourceBundle('te', 'translation')).toBe(false);
});

test.each([
  [3, '3 сообщения'],
  [5, '5 сообщений'],
  [21, '21 сообщение'],
])('selects the Russian plural form for %i', (count, expectedText) => {
  setLanguage('ru');

  expect(i18n.t('search.hitCount', { count })).toBe(expectedText);
});
