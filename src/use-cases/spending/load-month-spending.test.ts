import { createTestPhone } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  DEBIT_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { MAYA_ADDRESS, OMAR_ADDRESS, receiveMms } from '../../../test/mms-steps';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';
import { createMoveSnapshot, undoMove } from '../threads/undo-move';
import { correctTransaction } from './correct-transaction';
import { loadMonthSpending } from './load-month-spending';

const JANUARY_MS = new Date(2027, 0, 1).getTime();
const CORRECTION = {
  type: 'debit',
  amountMinor: 9900,
  currency: 'INR',
  merchantName: 'Corner Shop',
  category: 'health',
  isExcluded: false,
};

function loadJanuary(phone) {
  return loadMonthSpending(phone, JANUARY_MS, 'INR');
}

async function createPhoneWithDebits(datesMs) {
  const phone = await createTestPhone();
  datesMs.forEach((dateMs) =>
    addSystemMessage(phone, { sender: BANK_ADDRESS, body: DEBIT_BODY, dateMs }),
  );
  await syncMessages(phone);
  return phone;
}

test('totals only the selected currency', async () => {
  const phone = await createPhoneWithDebits([JANUARY_MS]);

  await receiveSms(phone, '24273', 'Chase: You made a $23.84 transaction with Target');

  expect((await loadMonthSpending(phone, JANUARY_MS, 'USD')).spentMinor).toBe(2384);
});

test('counts a duplicate across a month boundary in the earlier month only', async () => {
  const phone = await createPhoneWithDebits([JANUARY_MS - 1000, JANUARY_MS + 1000]);

  expect((await loadJanuary(phone)).spentMinor).toBe(0);
});

test('compares the current month with the same days of the previous one', async () => {
  const phone = await createPhoneWithDebits([
    ...[3, 15, 28].map((day) => new Date(2026, 11, day).getTime()),
    JANUARY_MS,
  ]);

  expect((await loadJanuary(phone)).changeFraction).toBe(-0.5);
});

test.each([
  ['people', 125_000],
  ['promotions', 125_000],
  ['spam', 0],
])("after moving a bank's thread to %s the total is %d", async (category, expectedMinor) => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

  await moveThread(phone, thread.id, category);

  expect((await loadJanuary(phone)).spentMinor).toBe(expectedMinor);
});

describe('does not count an alert that', () => {
  let phone;
  beforeEach(async () => {
    phone = await createTestPhone();
  });

  test('a contact forwards', async () => {
    phone.contacts.addContact({ name: 'Maya', address: MAYA_ADDRESS });

    await receiveSms(phone, MAYA_ADDRESS, DEBIT_BODY);

    expect((await loadJanuary(phone)).spentMinor).toBe(0);
  });

  test('a contact forwarded before a move', async () => {
    phone.contacts.addContact({ name: 'Maya', address: MAYA_ADDRESS });
    const { thread } = await receiveSms(phone, MAYA_ADDRESS, DEBIT_BODY);

    await moveThread(phone, thread.id, 'promotions');

    expect((await loadJanuary(phone)).spentMinor).toBe(0);
  });

  test('someone forwards to a group', async () => {
    await receiveMms(phone, { otherRecipients: [OMAR_ADDRESS], body: DEBIT_BODY });

    expect((await loadJanuary(phone)).spentMinor).toBe(0);
  });

  test('a person sent, after a move to Transactions and back', async () => {
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, DEBIT_BODY);
    await moveThread(phone, thread.id, 'transactions');

    await moveThread(phone, thread.id, 'people');

    expect((await loadJanuary(phone)).spentMinor).toBe(0);
  });
});

test("counts a person's alert again after their move out of Transactions is undone", async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, DEBIT_BODY);
  await moveThread(phone, thread.id, 'transactions');
  const snapshot = await createMoveSnapshot(phone, thread);
  await moveThread(phone, thread.id, 'people');

  await undoMove(phone, snapshot);

  expect((await loadJanuary(phone)).spentMinor).toBe(125_000);
});

test('keeps a correction when re-analysis finds no transaction', async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await correctTransaction(phone, message.id, CORRECTION, null);

  await phone.database.deleteFrom('transactions').execute();

  expect((await loadJanuary(phone)).spentMinor).toBe(9900);
});

test("remembers a merchant's name and category for later payments", async () => {
  const phone = await createPhoneWithDebits([JANUARY_MS]);
  const [entry] = (await loadJanuary(phone)).entries;
  await correctTransaction(phone, entry.messageId, CORRECTION, entry.sourceMerchantKey);

  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

  expect((await loadJanuary(phone)).entries[0]).toMatchObject({
    amountMinor: 125_000,
    merchantName: 'Corner Shop',
    category: 'health',
  });
});
