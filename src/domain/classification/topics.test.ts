import { tokenizeText } from '../text/tokenize-text';
import { BYTES_PER_FEATURE, parseWordingModel } from './linear-model';
import { listWords } from './list-words';
import { removeAccents } from './normalize-words';
import translations from './topic-translations.json';
import { listTopicWords, listTranslatedTopicWords, PHRASE_SEPARATOR, TOPICS } from './topics';
import { countFeatures } from './vocabulary';
import serializedModel from './wording-model.json';

const model = parseWordingModel(serializedModel);
const topicWords = TOPICS.flatMap((topic) => [
  ...new Set([...listTopicWords(topic), ...listTranslatedTopicWords(topic)].map(removeAccents)),
]);

test('no word has two topics', () => {
  expect(topicWords.filter((word, index) => topicWords.indexOf(word) !== index)).toEqual([]);
});

test('every translation is of a topic in TOPICS', () => {
  expect(TOPICS).toEqual(expect.arrayContaining(Object.values(translations).flatMap(Object.keys)));
});

test('every translated topic word or phrase is tokenized as it is listed', () => {
  const texts = TOPICS.flatMap(listTranslatedTopicWords).map((word) =>
    word.replace(PHRASE_SEPARATOR, ' '),
  );

  expect(texts.map((text) => listWords(tokenizeText(text), []).join(' '))).toEqual(
    texts.map(removeAccents),
  );
});

test('the shipped model was trained with every topic word', () => {
  expect(topicWords.filter((word) => !model.vocabulary.sortedWords.includes(word))).toEqual([]);
});

test('the shipped model has weights for every feature', () => {
  expect(model.weightBytes.length).toBe(BYTES_PER_FEATURE * countFeatures(model.vocabulary));
});

test('the shipped model is under 1 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(serializedModel))).toBeLessThan(1_000_000);
});
