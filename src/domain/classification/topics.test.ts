import { BYTES_PER_FEATURE, parseWordingModel } from './linear-model';
import { listTopicWords, TOPICS } from './topics';
import { countFeatures } from './wording-features';
import serializedModel from './wording-model.json';

const model = parseWordingModel(serializedModel);
const topicWords = TOPICS.flatMap(listTopicWords);

test('no word has two topics', () => {
  expect(topicWords.filter((word, index) => topicWords.indexOf(word) !== index)).toEqual([]);
});

test('the shipped model was trained with every topic word', () => {
  expect(topicWords.filter((word) => !model.vocabulary.terms.has(word))).toEqual([]);
});

test('the shipped model has weights for every feature', () => {
  expect(model.weightBytes.length).toBe(BYTES_PER_FEATURE * countFeatures(model.vocabulary));
});

test('the shipped model is under 1 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(serializedModel))).toBeLessThan(1_000_000);
});
