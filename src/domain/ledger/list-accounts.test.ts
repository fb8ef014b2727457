import { buildTransactionRecord } from '../../../test/build-transaction-record';
import { DAY_MS } from '../time/durations';
import { buildLedger } from './build-ledger';
import { listAccounts } from './list-accounts';

function listAccountsOf(fieldsList) {
  const records = fieldsList.map((fields, index) =>
    buildTransactionRecord({ occurredAtMs: index * DAY_MS, ...fields }),
  );
  return listAccounts(buildLedger(records, []), 0);
}

test('keeps the last stated balance', () => {
  const accounts = listAccountsOf([
    { balanceMinor: 900 },
    { balanceMinor: 400, accountSuffix: '821' },
    {},
  ]);

  expect(accounts).toMatchObject([{ balance: { amountMinor: 400, statedAtMs: DAY_MS } }]);
});

test('separates equal suffixes at two banks', () => {
  expect(listAccountsOf([{}, { senderKey: 'ICICIB' }])).toHaveLength(2);
});
