import * as fc from 'fast-check';

import { MAX_WEIGHT, packScores, unpackScores } from './movement-scores';

test('sums the three weights of the longest message independently', () => {
  const weight = fc.integer({ min: -MAX_WEIGHT, max: MAX_WEIGHT });
  fc.assert(
    fc.property(weight, weight, weight, (debit, credit, transfer) => {
      const scores = unpackScores(600 * packScores(debit, credit, transfer));

      expect(scores).toEqual({
        debit: expect.closeTo(600 * debit),
        credit: expect.closeTo(600 * credit),
        transfer: expect.closeTo(600 * transfer),
      });
    }),
  );
});
