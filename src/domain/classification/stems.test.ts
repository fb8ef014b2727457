import { findStemTopicIndex } from './stems';
import { TOPICS } from './topics';

test.each([
  ['bloqueados', 'threat'],
  ['посылку', 'delivery'],
  ['택배가', 'delivery'],
])('the inflected word %s has the topic %s', (word, expectedTopic) => {
  expect(TOPICS[findStemTopicIndex(word)]).toBe(expectedTopic);
});

test('a word that only starts with a short topic word has no topic', () => {
  expect(findStemTopicIndex('pixel')).toBeNull();
});
