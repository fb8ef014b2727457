import { formatPhoneNumber } from './format-phone-number';
import { setLanguage } from './i18n';

afterEach(() => setLanguage('en'));

test.each([
  ['+14155550132', '+1 (415) 555-0132'],
  ['+919812345678', '+91 98123 45678'],
  ['24273', '24273'],
  ['HDFCBK', 'HDFCBK'],
  ['+999', '+999'],
])('formats %s as %s', (senderKey, expected) => {
  expect(formatPhoneNumber(senderKey)).toBe(expected);
});

test('a number is a left-to-right isolate in Urdu', () => {
  setLanguage('ur');

  expect(formatPhoneNumber('+919812345678')).toBe('\u2066+91 98123 45678\u2069');
});
