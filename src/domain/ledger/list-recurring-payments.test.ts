import { buildTransactionRecord } from '../../../test/build-transaction-record';
import { DAY_MS } from '../time/durations';
import { buildLedger } from './build-ledger';
import { listRecurringPayments } from './list-recurring-payments';

const NOW_MS = Date.UTC(2027, 0, 15);

function listFrequencies(agesDays, amountsMinor = []) {
  const records = agesDays.map((ageDays, index) =>
    buildTransactionRecord({
      merchant: 'Netflix',
      occurredAtMs: NOW_MS - ageDays * DAY_MS,
      amountMinor: amountsMinor[index] ?? 64_900,
    }),
  );
  return listRecurringPayments(buildLedger(records, []), NOW_MS).map(({ frequency }) => frequency);
}

test.each([
  ['weekly', [2, 9, 16]],
  ['monthly', [10, 41, 70]],
  ['quarterly', [30, 121, 213]],
])('finds a %s payment', (frequency, agesDays) => {
  expect(listFrequencies(agesDays)).toEqual([frequency]);
});

test('finds a subscription among other purchases', () => {
  expect(listFrequencies([3, 10, 41, 70], [250_000])).toEqual(['monthly']);
});

test.each([
  ['two payments', [10, 41], []],
  ['irregular payments', [3, 20, 70], []],
  ['a cancelled subscription', [50, 80, 111], []],
  ['unrelated amounts', [10, 41, 70], [10_000, 90_000, 35_000]],
])('ignores %s', (_description, agesDays, amountsMinor) => {
  expect(listFrequencies(agesDays, amountsMinor)).toEqual([]);
});
