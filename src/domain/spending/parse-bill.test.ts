import { tokenizeText } from '../text/tokenize-text';
import { parseBill } from './parse-bill';

const THURSDAY_12_MARCH_MS = new Date(2026, 2, 12, 10).getTime();

function parseBody(body, dateMs = THURSDAY_12_MARCH_MS) {
  return parseBill(tokenizeText(body), { dateMs, defaultCurrency: 'INR' });
}

test('reads a card statement', () => {
  const bill = parseBody('Card XX2283 statement: Total due Rs.12,500.00. Pay by 02-04-2026');

  expect(bill).toEqual({
    state: 'due',
    kind: 'creditCard',
    amountMinor: 1_250_000,
    currency: 'INR',
    dueDate: '2026-04-02',
    accountSuffix: '2283',
  });
});

test.each([
  ['the minimum payment', 'Min due Rs.25 and total due Rs.500 on Card 9914. Due date: 20-Mar-26.'],
  ['a late fee', 'Avoid a late fee of Rs 100: your bill of Rs 500 is due on 20-Mar-26.'],
  ["an insurer's share", 'After insurance paid $90, you owe $500. Payment is due by March 31.'],
  ['arrears', 'Bill: charges Rs 400, arrears Rs 100, net payable Rs 500 by 25-03-2026.'],
])('prefers the total to %s', (_otherAmount, body) => {
  expect(parseBody(body).amountMinor).toBe(50_000);
});

test('reads the minimum payment when no total is stated', () => {
  expect(parseBody('Your minimum payment of $35.00 is due 03/20.').amountMinor).toBe(3500);
});

test.each([
  ['on 04/05/26', '2026-05-04'],
  ['on 21.03.2026', '2026-03-21'],
  ['by 15th March', '2026-03-15'],
  ['April 6, 2026', '2026-04-06'],
  ['tomorrow', '2026-03-13'],
  ['in three days', '2026-03-15'],
  ['in one week', '2026-03-19'],
  ['by the end of the month', '2026-03-31'],
  ['Monday', '2026-03-16'],
  ['on the 1st', '2026-04-01'],
])('reads the due date "%s"', (phrase, dueDate) => {
  expect(parseBody(`Your bill of Rs 500 is due ${phrase}.`).dueDate).toBe(dueDate);
});

test('reads the month first in the date of a dollar bill', () => {
  expect(parseBody('Your bill of $50 is due 04/05/26.').dueDate).toBe('2026-04-05');
});

test('puts a January date in the next year when the message is from December', () => {
  const bill = parseBody('Your bill of Rs 500 is due on 15 Jan.', new Date(2026, 11, 28).getTime());

  expect(bill.dueDate).toBe('2027-01-15');
});

test('prefers the due date to the statement date', () => {
  expect(parseBody('Bill Dt:09-03-2026 Amt:Rs.1130 Due:19-03-2026').dueDate).toBe('2026-03-19');
});

test("reads a biller's receipt as a paid bill", () => {
  const bill = parseBody('We have received a payment of Rs. 706.82 for your broadband bill.');

  expect(bill).toMatchObject({
    state: 'paid',
    kind: 'internet',
    amountMinor: 70_682,
    dueDate: null,
  });
});

test.each([
  ['a purchase', 'Rs.412 charged at Basketly. It will appear on your bill due 31 Mar.'],
  ['an offer', 'Pay your electricity bill by 31 March and get Rs.50 cashback.'],
  ['a statement with nothing to pay', 'Statement: Total Amt Due Rs 0.00 by 01/04/2026.'],
  ['an incoming payment', 'Your payment of $1,840.00 will be deposited on 03/20.'],
  ['an impossible date', 'Your bill of Rs 500 is due on 31-02-2026.'],
])('returns null for %s', (_kind, body) => {
  expect(parseBody(body)).toBeNull();
});

// prettier-ignore
test.each([
  ['7733', 'Your Acct XX821 will be debited on 20-Apr-26 for Total Amount Due of Rs 12,500 on Credit Card XX7733.'],
  [null, 'EMI of Rs 4,200 is due on 20-Apr-26. Please maintain sufficient balance in A/c XX4821.'],
  [null, 'Your bill of $85.20 is due on 04/20 and will be paid from your card ending in 1111.'],
  ['5512', 'Your bill of $85.20 for account 5512 is due on 04/20.'],
])('reads the suffix %s of the billed account, not of the paying one', (suffix, body) => {
  expect(parseBody(body).accountSuffix).toBe(suffix);
});

test.each(['3-5 days', '5-7 working days'])('does not read "%s" as a due date', (duration) => {
  const body = `Your payment of Rs.399 to Jio has failed. It will be refunded within ${duration}.`;

  expect(parseBody(body)).toBeNull();
});
