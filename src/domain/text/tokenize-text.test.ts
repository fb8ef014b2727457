import * as fc from 'fast-check';

import { tokenizeText } from './tokenize-text';

test('splits letters, numbers and symbols', () => {
  expect(tokenizeText('Rs.1,250.00 A/c XX12').tokens.join(' ')).toBe('rs . 1,250.00 a / c xx 12');
});

test('keeps line breaks and drops other white space', () => {
  expect(tokenizeText('a\tb\r\nc').tokens).toEqual(['a', 'b', '\n', 'c']);
});

test('keeps combining marks inside a word', () => {
  expect(tokenizeText('आपका खाता').tokens).toEqual(['आपका', 'खाता']);
});

test('splits Chinese into characters', () => {
  expect(tokenizeText('账户').tokens).toEqual(['账', '户']);
});

test.each([
  ['styled letters', '𝐏𝐚𝐲𝐏𝐚𝐥'],
  ['full-width letters', 'ＰａｙＰａｌ'],
  ['a zero-width space', 'Pay\u200bPal'],
  ['Cyrillic homoglyphs', 'P\u0430yP\u0430l'],
])('normalizes %s', (_name, body) => {
  expect(tokenizeText(body).tokens).toEqual(['paypal']);
});

test('leaves a Cyrillic word unchanged', () => {
  expect(tokenizeText('скоро').tokens).toEqual(['скоро']);
});

test('keeps offsets valid between text and lowerCaseText', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (body) => {
      const { text, lowerCaseText } = tokenizeText(`İ${body}`);

      expect(lowerCaseText).toHaveLength(text.length);
    }),
  );
});

test('keeps the rupee sign and typographic punctuation as tokens', () => {
  expect(tokenizeText('₹5 – “Jo’s”').tokens.join(' ')).toBe('₹ 5 – “ jo ’ s ”');
});

test.each([
  ['Paid ₹', true],
  ['Paid at the café today', false],
  ['', true],
])('isPlain of %j is %s', (body, expected) => {
  expect(tokenizeText(body).isPlain).toBe(expected);
});

test('converts the digits of Indian scripts', () => {
  expect(tokenizeText('५ ৫ ੫ ૫ ୫ ௫ ౫ ೫ ൫').tokens).toEqual(Array(9).fill('5'));
});
