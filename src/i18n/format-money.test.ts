import { formatMoney } from './format-money';
import { setLanguage } from './i18n';

afterEach(() => setLanguage('en'));

test.each([
  [12_431_018, 'INR', {}, '₹1,24,310.18'],
  [12_431_018, 'USD', {}, '$124,310.18'],
  [125_000, 'INR', {}, '₹1,250.00'],
  [125_000, 'INR', { decimals: 'auto' }, '₹1,250'],
  [125_050, 'INR', { decimals: 'auto' }, '₹1,250.50'],
  [125_060, 'INR', { decimals: 'never' }, '₹1,251'],
  [500, 'USD', { hasPlusSign: true }, '+$5.00'],
  [0, 'USD', { hasPlusSign: true }, '$0.00'],
  [-500, 'USD', {}, '−$5.00'],
])('formats %d %s with %j as %s', (amountMinor, currency, options, expected) => {
  expect(formatMoney(amountMinor, currency, options)).toBe(expected);
});

test('rupees keep lakh grouping in German', () => {
  setLanguage('de');

  expect(formatMoney(12_431_018, 'INR')).toBe('₹1,24,310.18');
});

test('an amount is a left-to-right isolate in Arabic', () => {
  setLanguage('ar');

  expect(formatMoney(-500, 'USD')).toBe('\u2066−$5.00\u2069');
});
