import { i18n, setLanguage } from './i18n';

afterEach(() => setLanguage('en'));

test.each([
  ['bn', 'bn-IN'],
  ['mr', 'mr-IN'],
  ['ar', 'ar-EG'],
])('a count has Latin digits in %s', (language, phoneLanguageTag) => {
  setLanguage(language, [phoneLanguageTag]);

  expect(i18n.t('spending.dueInDays', { count: 14 })).toContain('14');
});

test("a count is grouped as in the phone's region", () => {
  setLanguage('en', ['en-IN']);

  expect(i18n.t('inbox.selection.title', { count: 125_000 })).toBe('1,25,000 selected');
});
