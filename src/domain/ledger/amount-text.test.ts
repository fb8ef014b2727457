import { parseAmountText } from './amount-text';

test.each([
  ['1250', 125_000],
  ['1,250.5', 125_050],
  ['₹ 1,24,310.18', 12_431_018],
  ['12,50', 1250],
  ['.99', 99],
  ['19.99', 1999],
])('reads %s as %d minor units', (text, expectedMinor) => {
  expect(parseAmountText(text)).toBe(expectedMinor);
});

test.each(['', '0', '-5', '1.234', '1e5', 'ten', '1234567890123'])('rejects %j', (text) => {
  expect(parseAmountText(text)).toBeNull();
});
