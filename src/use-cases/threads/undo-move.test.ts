import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  getNewestMessage,
  listAllMessages,
  listAllThreads,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { listSenderRules } from '../../database/sender-rules';
import { blockThread } from '../blocking/block-thread';
import { moveThread } from './apply-sender-rule';
import { createMoveSnapshot, undoMove } from './undo-move';
import { updateThreads } from './update-threads';

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
});

async function readState() {
  return {
    threads: await listAllThreads(phone),
    messages: await listAllMessages(phone),
    rules: await listSenderRules(phone.database),
    transactions: await phone.database.selectFrom('transactions').selectAll().execute(),
  };
}

async function moveWithSnapshot(thread, category, extent = 'allMessages') {
  const snapshot = await createMoveSnapshot(phone, thread);
  await moveThread(phone, thread.id, category, extent);
  return snapshot;
}

test('separates merged threads, each with its own marks', async () => {
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await updateThreads(phone, [thread.id], { isPinned: true });
  const expectedState = await readState();

  await undoMove(phone, await moveWithSnapshot(thread, 'transactions'));

  expect(await readState()).toEqual(expectedState);
});

test('joins a split thread under its earlier rule', async () => {
  const { thread } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await moveThread(phone, thread.id, 'people');
  await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  const expectedState = await readState();

  await undoMove(phone, await moveWithSnapshot(thread, 'spam', 'similarMessages'));

  expect(await readState()).toEqual(expectedState);
});

test('restores the block that the move replaced', async () => {
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await blockThread(phone, thread.id, { extent: 'allMessages', report: null });
  await receiveSms(phone, PERSON_ADDRESS, 'Hello again');
  const expectedState = await readState();

  await undoMove(phone, await moveWithSnapshot(thread, 'people'));

  expect(await readState()).toEqual(expectedState);
});

test('removes the spending that a move to Transactions added', async () => {
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Paid Rs 500 to FreshMart');
  const expectedState = await readState();
  const snapshot = await moveWithSnapshot(thread, 'transactions');
  expect((await readState()).transactions).not.toEqual(expectedState.transactions);

  await undoMove(phone, snapshot);

  expect(await readState()).toEqual(expectedState);
});

test('sorts a message that arrived after the move by its content', async () => {
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  const snapshot = await moveWithSnapshot(thread, 'spam');
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);

  await undoMove(phone, snapshot);

  expect((await getNewestMessage(phone)).thread).toMatchObject({
    category: 'transactions',
    unreadCount: 1,
  });
});
