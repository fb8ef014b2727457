import { parseWordingModel } from './linear-model';
import { extractWordingFeatures } from './wording-features';
import serializedModel from './wording-model.json';

const { vocabulary } = parseWordingModel(serializedModel);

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
