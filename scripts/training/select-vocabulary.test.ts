import { TOPICS } from '../../src/domain/classification/topics';
import { createVocabulary, getTerm } from '../../src/domain/classification/vocabulary';
import { selectVocabulary } from './select-vocabulary';

function getTopicIndex(word, isFromEnglishSource) {
  const messages = Array(6).fill({ words: [word], isFromEnglishSource });
  return getTerm(createVocabulary(selectVocabulary(messages)), word).topicIndex;
}

test('gives a word the topic of a translation with the same stem', () => {
  expect(getTopicIndex('actualizar', false)).toBe(TOPICS.indexOf('verification'));
});

test('gives an English word no topic by its stem', () => {
  expect(getTopicIndex('actually', true)).toBeNull();
});

test('gives an ambiguous stem the topic of its shortest translation', () => {
  expect(getTopicIndex('계좌로', false)).toBe(TOPICS.indexOf('account'));
});
