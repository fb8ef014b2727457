import { countFeatures } from './movement-features';
import { getShippedMovementModel } from './movement-model';

test('the shipped model was trained with the current lexicon', () => {
  const { vocabulary, weights } = getShippedMovementModel();

  expect(weights.debit).toHaveLength(countFeatures(vocabulary));
});
