import { buildTransactionRecord } from '../../../test/build-transaction-record';
import { listOpenBills } from './list-open-bills';

const getTimeMs = (day) => new Date(2027, 0, day, 12).getTime();

const BILL = {
  messageId: 1,
  threadId: 1,
  senderKey: 'ICICIB',
  occurredAtMs: getTimeMs(10),
  state: 'due',
  kind: 'creditCard',
  amountMinor: 184_050,
  currency: 'INR',
  dueDate: '2027-01-18',
  accountSuffix: '7702',
};

test('shows several reminders as one bill', () => {
  const reminder = { ...BILL, messageId: 2, senderKey: 'PHONPE' };

  expect(listOpenBills([BILL, reminder], [], getTimeMs(15))).toHaveLength(1);
});

test('takes the account from a later reminder when the first names none', () => {
  const records = [
    { ...BILL, accountSuffix: null },
    { ...BILL, messageId: 2 },
  ];

  expect(listOpenBills(records, [], getTimeMs(15))).toMatchObject([{ accountSuffix: '7702' }]);
});

test.each([
  ['a debit to the biller', { amountMinor: 184_050, merchant: 'BESCOM' }],
  ['a debit of the rounded amount', { amountMinor: 184_100 }],
  [
    'a part payment to the card',
    { type: 'transfer', purpose: 'cardBillPayment', accountSuffix: '7702' },
  ],
  [
    'a transfer on the billed account',
    { amountMinor: 184_050, type: 'transfer', accountSuffix: '7702' },
  ],
  [
    "the issuer's transfer that names no account",
    { amountMinor: 184_050, type: 'transfer', senderKey: 'ICICIB', accountSuffix: null },
  ],
])('closes a bill after %s', (_description, fields) => {
  const payment = buildTransactionRecord({ occurredAtMs: getTimeMs(12), ...fields });

  expect(listOpenBills([BILL], [payment], getTimeMs(15))).toEqual([]);
});

test.each([
  ['a nearby amount that is not a rounding', { amountMinor: 184_018 }],
  ['groceries of the same amount', { amountMinor: 184_050, merchant: 'FreshMart' }],
  ['cash of the same amount', { amountMinor: 184_050, purpose: 'cashWithdrawal' }],
  ['another own account', { amountMinor: 184_050, type: 'transfer', counterpartySuffix: '1111' }],
  [
    'another account with the issuer',
    { amountMinor: 184_050, type: 'transfer', senderKey: 'ICICIB' },
  ],
])('keeps a bill open after a debit for %s', (_description, fields) => {
  const payment = buildTransactionRecord({ occurredAtMs: getTimeMs(12), ...fields });

  expect(listOpenBills([BILL], [payment], getTimeMs(15))).toHaveLength(1);
});

test("closes a bill after the biller's receipt", () => {
  const receipt = {
    ...BILL,
    messageId: 2,
    state: 'paid',
    dueDate: null,
    occurredAtMs: getTimeMs(12),
  };

  expect(listOpenBills([BILL, receipt], [], getTimeMs(15))).toEqual([]);
});

test('shows equal bills for two accounts of one business', () => {
  const otherBill = { ...BILL, messageId: 2, accountSuffix: '1111' };

  expect(listOpenBills([BILL, otherBill], [], getTimeMs(15))).toHaveLength(2);
});

describe('equal bills from two billers', () => {
  const AIRTEL_BILL = { ...BILL, senderKey: 'AIRTEL' };
  const JIO_BILL = { ...BILL, senderKey: 'JIOINF', messageId: 2 };

  test('have different keys', () => {
    const [first, second] = listOpenBills([AIRTEL_BILL, JIO_BILL], [], getTimeMs(15));

    expect(first.trackerKey).not.toBe(second.trackerKey);
  });

  test('stay open after a payment to the other biller', () => {
    const payment = buildTransactionRecord({
      occurredAtMs: getTimeMs(12),
      amountMinor: 184_050,
      merchant: 'AIRTEL',
    });

    expect(listOpenBills([AIRTEL_BILL, JIO_BILL], [payment], getTimeMs(15))).toMatchObject([
      JIO_BILL,
    ]);
  });

  test("stay open after the other biller's receipt", () => {
    const receipt = { ...AIRTEL_BILL, messageId: 3, state: 'paid', dueDate: null };

    expect(listOpenBills([AIRTEL_BILL, JIO_BILL, receipt], [], getTimeMs(15))).toMatchObject([
      JIO_BILL,
    ]);
  });
});

test("ignores the payment of the previous month's equal bill", () => {
  const payment = buildTransactionRecord({ occurredAtMs: getTimeMs(2), amountMinor: 184_050 });

  expect(listOpenBills([BILL], [payment], getTimeMs(15))).toHaveLength(1);
});

test('drops a bill that is more than three days overdue', () => {
  expect(listOpenBills([BILL], [], getTimeMs(22))).toEqual([]);
});
