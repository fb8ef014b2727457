import { listVocabulary } from '../terms/vocabulary';
import { getShippedMovementModel } from './movement-model';
import serializedModel from './movement-model.json';

test('the shipped model was trained with the current lexicon', () => {
  const phraseCount = listVocabulary(serializedModel.words.split(' ')).length;

  expect(getShippedMovementModel().phraseWeights).toHaveLength(phraseCount + 1);
});
