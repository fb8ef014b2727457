import { parseMovementModel } from '../../src/domain/spending/movement/movement-model';
import { unpackScores } from '../../src/domain/spending/movement/movement-scores';
import { scanTerms } from '../../src/domain/spending/terms/scan-terms';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import { trainMovementModel } from './train-movement-model';

const MESSAGES = Array(60)
  .fill([
    { body: 'Rs 5 zapped', type: 'debit' },
    { body: 'Rs 5 beamed', type: 'credit' },
    { body: 'Rs 5 declined', type: null },
  ])
  .flat()
  .map((message) => ({ ...message, importance: 1 }));

function scoreBody(body) {
  const model = parseMovementModel(trainMovementModel(MESSAGES));
  return unpackScores(scanTerms(tokenizeText(body), model).weightSum);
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
