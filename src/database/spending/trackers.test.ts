import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { listDueBills } from './trackers';

const CAPITAL_ONE_ADDRESS = '227898';
const CITI_ADDRESS = '692484';
const ICICI_ADDRESS = 'VM-ICICIB-S';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function listBills() {
  return listDueBills(phone.database, phone.clock.getTimeMs());
}

function receiveStatement(address, issuer) {
  const body = `${issuer}: Your statement balance for acct ending in 4821 is $1,249.50. Minimum payment of $35.00 is due on Jan 20, 2027.`;
  return receiveSms(phone, address, body);
}

test.each([
  ['Citi', CITI_ADDRESS, 'A $1,249.50 payment posted to acct ending in 4821.'],
  [
    'Capital One',
    CAPITAL_ONE_ADDRESS,
    'Your payment of $1,249.50 posted to your account ending in 4821.',
  ],
])("closes a card's bill when %s posts its payment", async (issuer, address, receipt) => {
  await receiveStatement(address, issuer);
  expect(await listBills()).toHaveLength(1);

  await receiveSms(phone, address, `${issuer}: ${receipt}`);

  expect(await listBills()).toEqual([]);
});

test.each([
  ['Verizon', '899000', 'We received your payment of $85.20 from your card ending in 4821.'],
  ['AT&T', '7535', 'Thanks for your payment of $85.20 made with your card ending in 4821.'],
])("keeps a card's bill open when the card pays %s", async (biller, address, receipt) => {
  await receiveStatement(CITI_ADDRESS, 'Citi');

  await receiveSms(phone, address, `${biller}: ${receipt}`);

  expect(await listBills()).toHaveLength(1);
});

describe.each([
  [
    'a card statement',
    ICICI_ADDRESS,
    'ICICI Bank Credit Card XX7733 Statement: Total of Rs 12,500.00 or minimum of Rs 630.00 is due by 20-JAN-27.',
    'Your Acct XX821 will be debited on 20-Jan-27 for Total Amount Due of Rs 12,500.00 on ICICI Bank Credit Card XX7733.',
  ],
  [
    'an EMI reminder',
    BANK_ADDRESS,
    'EMI of Rs 8,450.00 for your HDFC Bank Loan XX5566 is due on 20-Jan-27.',
    'Your EMI of Rs 8,450.00 is due on 20-Jan-27. Please maintain sufficient balance in A/c XX4821.',
  ],
])('%s and a notice that names the paying account', (_description, address, reminder, notice) => {
  test.each([
    ['last', [reminder, notice]],
    ['first', [notice, reminder]],
  ])('are one bill when the notice is %s', async (_order, bodies) => {
    for (const body of bodies) {
      await receiveSms(phone, address, body);
    }

    expect(await listBills()).toHaveLength(1);
  });
});
