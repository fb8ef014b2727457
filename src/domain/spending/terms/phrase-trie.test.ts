import { createPhraseTrie, listPhrases, matchPhrases } from './phrase-trie';

const TRIE = createPhraseTrie(
  listPhrases({ short: 'on', long: 'on its way, out for delivery', other: 'its' }),
  null,
);

test('prefers the longest phrase', () => {
  expect(matchPhrases(TRIE, ['on', 'its', 'way'])).toEqual(['long']);
});

test('resumes after the shorter phrase when a longer one is incomplete', () => {
  expect(matchPhrases(TRIE, ['on', 'its', 'side'])).toEqual(['short', 'other']);
});

test('skips the start of a phrase that is not a phrase itself', () => {
  expect(matchPhrases(TRIE, ['out', 'for', 'its'])).toEqual(['other']);
});

test('throws when a phrase is listed twice', () => {
  expect(() =>
    createPhraseTrie(listPhrases({ first: 'on hold', second: 'on hold' }), null),
  ).toThrow('tokens=on hold');
});
