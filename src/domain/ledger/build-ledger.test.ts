import * as fc from 'fast-check';

import { buildTransactionRecord } from '../../../test/build-transaction-record';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { buildLedger } from './build-ledger';
import { listAccounts } from './list-accounts';
import { listMerchantTotals, sumReceived, sumSpent } from './summarize-spending';

const OTHER_ACCOUNT_CREDIT = { type: 'credit', senderKey: 'ICICIB', accountSuffix: '7702' };
const CARD_RECEIPT = {
  ...OTHER_ACCOUNT_CREDIT,
  type: 'transfer',
  accountKind: 'card',
  purpose: 'cardBillPayment',
};
const OUTGOING_TRANSFER = { type: 'transfer', counterpartySuffix: '7702' };
const CORRECTION = {
  type: 'debit',
  amountMinor: 50_000,
  currency: 'INR',
  merchantName: null,
  category: null,
  isExcluded: false,
};

/** The records are a second apart unless they have a time. */
function buildEntries(fieldsList, rules = []) {
  const records = fieldsList.map((fields, index) =>
    buildTransactionRecord({ occurredAtMs: index * 1000, ...fields }),
  );
  return buildLedger(records, rules);
}

test.each([
  [
    'one reference from two senders',
    { referenceNumber: 'A' },
    { referenceNumber: 'A', senderKey: 'PHONPE', occurredAtMs: 72 * HOUR_MS },
  ],
  ['two headers of one bank', { senderKey: 'SBIINB' }, { senderKey: 'ATMSBI' }],
  ['one sender within two minutes', {}, { referenceNumber: 'A', occurredAtMs: 2 * MINUTE_MS }],
  [
    'two spellings of a merchant',
    { merchant: 'SWIGGY*BLR' },
    { merchant: 'swiggy@icici', senderKey: 'PHONPE' },
  ],
])('counts once: %s', (_description, first, second) => {
  expect(sumSpent(buildEntries([first, second]))).toBe(50_000);
});

test.each([
  ['different references', { referenceNumber: 'A' }, { referenceNumber: 'B' }],
  [
    'one reference after 72 hours',
    { referenceNumber: 'A' },
    { referenceNumber: 'A', occurredAtMs: 73 * HOUR_MS },
  ],
  ['one sender after two minutes', {}, { occurredAtMs: 3 * MINUTE_MS }],
  [
    'two headers of one bank, for two accounts',
    { senderKey: 'SBIINB' },
    { senderKey: 'ATMSBI', accountSuffix: '7702' },
  ],
  ['two senders and no merchant', {}, { senderKey: 'ICICIB' }],
  ['a duplicate that the user included', {}, { correction: CORRECTION }],
])('counts twice: %s', (_description, first, second) => {
  expect(sumSpent(buildEntries([first, second]))).toBe(100_000);
});

test('does not join two references through a report that has none', () => {
  expect(sumSpent(buildEntries([{}, { referenceNumber: 'A' }, { referenceNumber: 'B' }]))).toBe(
    100_000,
  );
});

test('takes the merchant from a duplicate when the first report names none', () => {
  expect(listMerchantTotals(buildEntries([{}, { merchant: 'FreshMart' }]))).toMatchObject([
    { name: 'FreshMart', spentMinor: 50_000 },
  ]);
});

test.each([
  ['a reference number', { referenceNumber: 'A' }, { referenceNumber: 'A' }],
  ['the suffix in the debit', { counterpartySuffix: '702' }, {}],
  ['the suffix in the credit', {}, { counterpartySuffix: '4821' }],
  ["the card's confirmation", { counterpartySuffix: '7702' }, { type: 'transfer' }],
])('excludes a transfer matched by %s', (_description, debit, credit) => {
  const entries = buildEntries([debit, { ...OTHER_ACCOUNT_CREDIT, ...credit }]);

  expect([sumSpent(entries), sumReceived(entries)]).toEqual([0, 0]);
});

test.each([null, 'BILLDESK', 'ICICI Bank', 'PhonePe'])(
  "excludes a debit to %s that a card's receipt confirms",
  (merchant) => {
    expect(sumSpent(buildEntries([{ merchant }, CARD_RECEIPT]))).toBe(0);
  },
);

test.each([
  ['a payment to a shop', [{ merchant: 'FreshMart' }, CARD_RECEIPT]],
  ['a card purchase', [{ accountKind: 'card' }, CARD_RECEIPT]],
  ['a cash withdrawal', [{ purpose: 'cashWithdrawal' }, CARD_RECEIPT]],
  ['a debit over 72 hours earlier', [{}, { ...CARD_RECEIPT, occurredAtMs: 73 * HOUR_MS }]],
  [
    'a debit beside the one that paid the bill',
    [{ type: 'transfer', purpose: 'cardBillPayment' }, {}, CARD_RECEIPT],
  ],
])("counts %s of the same amount as a card's receipt", (_description, records) => {
  expect(sumSpent(buildEntries(records))).toBe(50_000);
});

test.each([
  ['an unrelated credit', OTHER_ACCOUNT_CREDIT],
  ['a reversal to the same account', { type: 'credit', referenceNumber: 'A' }],
  [
    'a refund to another account',
    { ...OTHER_ACCOUNT_CREDIT, referenceNumber: 'A', purpose: 'refund' },
  ],
])('counts %s of the same amount as received', (_description, credit) => {
  expect(sumReceived(buildEntries([{ referenceNumber: 'A' }, credit]))).toBe(50_000);
});

test('pairs a credit with the nearest debit, not with an earlier purchase', () => {
  const entries = buildEntries([
    { merchant: 'FreshMart' },
    { occurredAtMs: HOUR_MS },
    { ...OTHER_ACCOUNT_CREDIT, counterpartySuffix: '4821', occurredAtMs: HOUR_MS + 1 },
  ]);

  expect(listMerchantTotals(entries)).toMatchObject([{ name: 'FreshMart' }]);
});

test.each([
  [
    'a card purchase that is then paid off',
    [
      { accountSuffix: '7702', accountKind: 'card' },
      { ...OUTGOING_TRANSFER, purpose: 'cardBillPayment' },
    ],
  ],
  [
    'a payment from the account that a transfer funded',
    [OUTGOING_TRANSFER, { accountSuffix: '7702', merchant: 'Ravi Kumar' }],
  ],
  [
    'a withdrawal from the account that a transfer funded',
    [OUTGOING_TRANSFER, { accountSuffix: '7702', purpose: 'cashWithdrawal' }],
  ],
])('counts %s', (_description, records) => {
  expect(sumSpent(buildEntries(records))).toBe(50_000);
});

describe.each([
  ['target', { senderKey: 'ICICIB', accountSuffix: '7702' }, OTHER_ACCOUNT_CREDIT],
  ['source', {}, { ...OTHER_ACCOUNT_CREDIT, counterpartySuffix: '4821' }],
])("an unnamed debit from a transfer's %s account", (_description, debit, credit) => {
  test.each([
    ['before', 10],
    ['after', 40],
  ])('counts when it is reported %s the credit', (_order, debitMinute) => {
    const entries = buildEntries([
      OUTGOING_TRANSFER,
      { ...debit, occurredAtMs: debitMinute * MINUTE_MS },
      { ...credit, occurredAtMs: 30 * MINUTE_MS },
    ]);

    expect([sumSpent(entries), sumReceived(entries)]).toEqual([50_000, 0]);
  });
});

test('excludes an unnamed debit from the account that an incoming transfer names', () => {
  const transfer = { ...OTHER_ACCOUNT_CREDIT, type: 'transfer', counterpartySuffix: '4821' };

  expect(sumSpent(buildEntries([{}, transfer]))).toBe(0);
});

test('excludes the debit of a card bill after a transfer that funded it', () => {
  const funding = { type: 'transfer', senderKey: 'SBIINB', accountSuffix: '1111' };

  expect(sumSpent(buildEntries([funding, { merchant: 'BILLDESK' }, CARD_RECEIPT]))).toBe(0);
});

describe("a bank's alert after a payment app's report", () => {
  const REPORTS = [
    { senderKey: 'PHONPE', accountSuffix: null, accountKind: null, referenceNumber: 'A' },
    { referenceNumber: 'A' },
  ];

  test('gives the payment its account', () => {
    expect(listAccounts(buildEntries(REPORTS), 0)).toMatchObject([
      { senderKey: 'HDFCBK', spentMinor: 50_000 },
    ]);
  });

  test("does not give the account the app's wallet balance", () => {
    const entries = buildEntries([{ ...REPORTS[0], balanceMinor: 1200 }, REPORTS[1]]);

    expect(listAccounts(entries, 0)).toMatchObject([{ accountSuffix: '4821', balance: null }]);
  });

  test("lets a card's receipt confirm the payment", () => {
    expect(sumSpent(buildEntries([...REPORTS, CARD_RECEIPT]))).toBe(0);
  });
});

test('files a cash withdrawal at a shop under cash', () => {
  expect(buildEntries([{ merchant: 'Walmart', purpose: 'cashWithdrawal' }])).toMatchObject([
    { category: 'cash' },
  ]);
});

test.each([
  ['states the purpose', [{}, { purpose: 'cashWithdrawal' }]],
  ['names a shop', [{ purpose: 'cashWithdrawal' }, { merchant: 'Walmart' }]],
])('files a cash withdrawal under cash when its duplicate %s', (_description, records) => {
  expect(buildEntries(records).at(-1)).toMatchObject({ category: 'cash', exclusion: null });
});

test("gives a cash withdrawal the category of its merchant's rule", () => {
  const rules = [{ merchantKey: 'walmart', name: 'Walmart', category: 'groceries' }];

  expect(buildEntries([{ merchant: 'Walmart', purpose: 'cashWithdrawal' }], rules)).toMatchObject([
    { category: 'groceries' },
  ]);
});

test('drops the purpose of a transaction whose type the user changed', () => {
  expect(buildEntries([{ ...CARD_RECEIPT, correction: CORRECTION }])).toMatchObject([
    { purpose: null },
  ]);
});

test('keeps a name that the user typed apart from the known merchant that it starts with', () => {
  const entries = buildEntries([
    { merchant: 'Amazon', amountMinor: 100 },
    { merchant: 'Amazon', correction: { ...CORRECTION, merchantName: 'Amazon gift for Mum' } },
  ]);

  expect(listMerchantTotals(entries)).toMatchObject([
    { name: 'Amazon gift for Mum' },
    { name: 'Amazon' },
  ]);
});

test('renaming the collector of a card bill changes no total', () => {
  const rules = [{ merchantKey: 'billdesk', name: 'My Visa', category: 'bills' }];

  expect(sumSpent(buildEntries([{ merchant: 'BILLDESK' }, CARD_RECEIPT], rules))).toBe(0);
});

test('counts neither an excluded transaction nor its duplicate', () => {
  expect(sumSpent(buildEntries([{ correction: { ...CORRECTION, isExcluded: true } }, {}]))).toBe(0);
});

test('sums merchants that the user renamed to the same name', () => {
  const records = [{ merchant: 'Ravi Kumar' }, { merchant: 'Corner Shop', amountMinor: 100 }];
  const { sourceMerchantKey } = buildEntries(records).at(-1);

  const entries = buildEntries(records, [
    { merchantKey: sourceMerchantKey, name: 'Corner Shop', category: 'groceries' },
  ]);

  expect(listMerchantTotals(entries)).toMatchObject([{ name: 'Corner Shop', spentMinor: 50_100 }]);
});

test('does not depend on the order of the records', async () => {
  const recordsArbitrary = fc
    .uniqueArray(
      fc.record({
        occurredAtMs: fc.nat(5 * MINUTE_MS),
        type: fc.constantFrom('debit', 'credit', 'transfer'),
        senderKey: fc.constantFrom('HDFCBK', 'ICICIB'),
        accountSuffix: fc.constantFrom('4821', '7702', null),
        referenceNumber: fc.constantFrom('A', 'B', null),
      }),
      { selector: ({ occurredAtMs }) => occurredAtMs },
    )
    .map((fieldsList) => fieldsList.map(buildTransactionRecord));

  await fc.assert(
    fc.property(recordsArbitrary, (records) => {
      expect(buildLedger(records.toReversed(), [])).toEqual(buildLedger(records, []));
    }),
    { seed: 1 },
  );
});
