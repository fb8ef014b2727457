import { tokenizeText } from '../text/tokenize-text';
import { parseWordingModel } from './linear-model';
import { extractWordingFeatures } from './wording-features';
import serializedModel from './wording-model.json';

const { vocabulary } = parseWordingModel(serializedModel);

function listTopics(body) {
  return [...extractWordingFeatures(tokenizeText(body).tokens, vocabulary).topics];
}

test.each([
  ['bloqueados', 'threat'],
  ['посылку', 'delivery'],
  ['택배가', 'delivery'],
])('the inflected word %s has the topic %s', (word, expectedTopic) => {
  expect(listTopics(word)).toEqual([expectedTopic]);
});

test('a word outside the vocabulary has the topic of its stem', () => {
  expect(listTopics('bloqueqzx')).toEqual(['threat']);
});

test('a word that only starts with a short topic word has no topic', () => {
  expect(listTopics('pixqzx')).toEqual([]);
});

test('a phrase replaces the topic of its first word', () => {
  expect(listTopics('wrong number')).toEqual(['wrongNumber', 'phone']);
});

test('the first word of a phrase keeps its topic before another word', () => {
  expect(listTopics('wrong turn')).toEqual(['mistake']);
});

test('a curly apostrophe gives the features of a straight one', () => {
  expect(extractWordingFeatures(['it', '’', 's'], vocabulary)).toEqual(
    extractWordingFeatures(['it', "'", 's'], vocabulary),
  );
});

test.each(['prize', 'qzxvk'])('repeating the word %s adds no feature', (word) => {
  expect(extractWordingFeatures([word, word, word], vocabulary)).toEqual(
    extractWordingFeatures([word], vocabulary),
  );
});

test('gives the same features after the cache of terms overflows', () => {
  const words = ['claim', 'your', 'qzxvk', '4821'];
  const expectedFeatures = extractWordingFeatures(words, vocabulary);
  extractWordingFeatures(
    Array.from({ length: 30_000 }, (_value, index) => `w${index}`),
    vocabulary,
  );

  expect(extractWordingFeatures(words, vocabulary)).toEqual(expectedFeatures);
});
