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

test.each([
  ['a debit to the biller', { amountMinor: 184_050, merchant: 'BESCOM' }],
  ['a debit of the rounded amount', { amountMinor: 184_100 }],
  [
    'a part payment to the card',
    { type: 'transfer', purpose: 'cardBillPayment', accountSuffix: '7702' },
  ],
])('closes a bill after %s', (_description, fields) => {
  const payment = buildTransactionRecord({ occurredAtMs: getTimeMs(12), ...fields });

  expect(listOpenBills([BILL], [payment], getTimeMs(15))).toEqual([]);
});

test.each([
  ['a nearby amount that is not a rounding', { amountMinor: 184_018 }],
  ['groceries of the same amount', { amountMinor: 184_050, merchant: 'FreshMart' }],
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

test("ignores the payment of the previous month's equal bill", () => {
  const payment = buildTransactionRecord({ occurredAtMs: getTimeMs(2), amountMinor: 184_050 });

  expect(listOpenBills([BILL], [payment], getTimeMs(15))).toHaveLength(1);
});

test('drops a bill that is more than three days overdue', () => {
  expect(listOpenBills([BILL], [], getTimeMs(22))).toEqual([]);
});
