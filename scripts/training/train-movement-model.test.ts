import {
  parseMovementModel,
  scoreMovement,
} from '../../src/domain/spending/movement/movement-model';
import { scanTerms } from '../../src/domain/spending/terms/scan-terms';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import { trainMovementModel } from './train-movement-model';

const MESSAGES = Array(20)
  .fill([
    { body: 'Rs 5 zapped', type: 'debit' },
    { body: 'Rs 5 beamed', type: 'credit' },
    { body: 'Rs 5 declined', type: null },
  ])
  .flat();

function scoreBody(body) {
  const model = parseMovementModel(trainMovementModel(MESSAGES));
  return scoreMovement(model, scanTerms(tokenizeText(body), model.vocabulary).keywords);
}

test('learns a word that is not in the lexicon', () => {
  const { debit, credit } = scoreBody('Rs 90 beamed');

  expect(credit).toBeGreaterThan(Math.max(debit, 0));
});

test('applies what it learns from one phrase to the other phrases of its tag', () => {
  expect(scoreBody('Rs 90 rejected').debit).toBeLessThan(scoreBody('Rs 90').debit);
});

test('gives the same model for the same messages', () => {
  expect(trainMovementModel(MESSAGES)).toEqual(trainMovementModel(MESSAGES));
});
