import { formatDate, formatDay, formatRowTime } from './format-date';
import { setLanguage } from './i18n';

const NOW_MS = Date.parse('2027-01-08T09:41');

afterEach(() => setLanguage('en'));

test.each([
  ['2027-01-08T00:05', /^12:05\sAM$/],
  ['2027-01-07T23:59', /^Yesterday$/],
  ['2027-01-02T12:00', /^Sat$/],
  ['2027-01-01T12:00', /^Jan 1$/],
  ['2026-12-19T12:00', /^Dec 19$/],
  ['2026-01-08T12:00', /^Jan 2026$/],
  ['2027-01-10T12:00', /^Jan 10$/],
])('the row time of %s matches %s', (dateTime, expected) => {
  expect(formatRowTime(Date.parse(dateTime), NOW_MS)).toMatch(expected);
});

test.each([
  ['2027-01-08T23:00', 'Today'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-09T01:00', 'Tomorrow'],
  ['2027-01-04T12:00', 'Monday'],
  ['2027-01-01T12:00', 'Friday, January 1'],
  ['2026-12-31T12:00', 'Thursday, December 31, 2026'],
])('the day of %s is %s', (dateTime, expected) => {
  expect(formatDay(Date.parse(dateTime), NOW_MS)).toBe(expected);
});

test('the region of the phone selects the order of day and month', () => {
  setLanguage('en', ['en-IN']);

  expect(formatDate(NOW_MS, NOW_MS)).toBe('8 Jan');
});

test('dates use the digits 0-9 in Bengali', () => {
  setLanguage('bn');

  expect(formatDate(NOW_MS, NOW_MS)).toMatch(/^8 জানু/);
});

test('the hour cycle of the phone overrides that of the region', () => {
  setLanguage('en', ['en-US-u-hc-h23']);

  expect(formatRowTime(Date.parse('2027-01-08T18:05'), NOW_MS)).toBe('18:05');
});
