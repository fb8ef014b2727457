import { validatePhrase } from './validate-phrase';

test.each([
  ['instant loan', null],
  ['贷款', null],
  ['', 'tooShort'],
  ['a', 'tooShort'],
  ['\u0301\u0301', 'tooShort'],
  ['a'.repeat(101), 'tooLong'],
  ['CAFE', 'duplicate'],
])('validatePhrase(%j) returns %s', (phrase, expected) => {
  expect(validatePhrase(phrase, ['café'])).toBe(expected);
});
