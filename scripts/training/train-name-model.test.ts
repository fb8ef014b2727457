import { getShippedMovementModel } from '../../src/domain/spending/movement/movement-model';
import { trainNameModel } from './train-name-model';

const MESSAGES = Array(20)
  .fill([
    { body: 'ALPHA charged $5.10', merchant: 'ALPHA' },
    { body: '$5.10 debited - OMEGA', merchant: null },
  ])
  .flat()
  .map((message) => ({ ...message, type: 'debit', importance: 1 }));

test('learns which neighbours mark a counterparty', () => {
  const { debit } = trainNameModel(MESSAGES, getShippedMovementModel());

  expect(debit.nextToken.charged).toBeGreaterThan(0);
  expect(debit.previousTag.dash).toBeLessThan(0);
});

test('applies what it learns from debits to credits, with less weight', () => {
  const { debit, credit } = trainNameModel(MESSAGES, getShippedMovementModel());

  expect(credit.previousTag.dash).toBeLessThan(0);
  expect(credit.previousTag.dash).toBeGreaterThan(debit.previousTag.dash);
});
