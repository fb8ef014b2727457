import { selectVocabulary } from './select-vocabulary';

function listVerificationWords(word, isFromEnglishSource) {
  const messages = Array(3).fill({ words: [word, 'other'], isFromEnglishSource });
  return selectVocabulary(messages).verification.split(' ');
}

test('gives a word the topic of a translation with the same stem', () => {
  expect(listVerificationWords('actualizar', false)).toContain('actualizar');
});

test('gives an English word no topic by its stem', () => {
  expect(listVerificationWords('actually', true)).not.toContain('actually');
});
