import { LANGUAGES, resolveLanguage } from './languages';

test.each([
  ['the setting over the phone', 'ta', ['de-DE'], 'ta'],
  ['the phone without a setting', null, ['hi-IN', 'en-IN'], 'hi'],
  ['the first supported language of the phone', null, ['sv-SE', 'fr-FR'], 'fr'],
  ['the language of a tag with a script', null, ['zh-Hans-CN'], 'zh'],
  ['the phone over an unsupported setting', 'xx', ['es-US'], 'es'],
  ['English when nothing is supported', null, ['sv-SE'], 'en'],
])('resolveLanguage selects %s', (_name, setting, phoneLanguageTags, expected) => {
  expect(resolveLanguage(setting, phoneLanguageTags)).toBe(expected);
});

test('only Urdu and Arabic are right to left', () => {
  const rtlLanguages = LANGUAGES.filter(({ direction }) => direction === 'rtl');

  expect(rtlLanguages.map(({ code }) => code)).toEqual(['ur', 'ar']);
});
