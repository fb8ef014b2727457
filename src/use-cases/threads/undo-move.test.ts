import { US_SIM } from '../../../dev/fakes/fake-telephony';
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
import { getDraft } from '../../database/drafts';
import { listThreadSchedules } from '../../database/schedules';
import { listSenderRules } from '../../database/sender-rules';
import { HOUR_MS } from '../../domain/time/durations';
import { blockThread } from '../blocking/block-thread';
import { storeDraft } from '../drafts/store-draft';
import { scheduleMessage } from '../scheduling/schedule-message';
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

describe('merged threads of a short code', () => {
  let alertThread;
  let offerThread;
  beforeEach(async () => {
    ({ thread: alertThread } = await receiveSms(phone, '57575', DEBIT_BODY));
    ({ thread: offerThread } = await receiveSms(phone, '57575', OFFER_BODY));
  });

  function listDrafts() {
    return Promise.all([alertThread, offerThread].map(({ id }) => getDraft(phone.database, id)));
  }

  test.each(['', 'BAL'])('get their drafts back when the target had %j', async (targetBody) => {
    await storeDraft(phone, alertThread.id, { body: targetBody, attachments: [] });
    await storeDraft(phone, offerThread.id, { body: 'STOP', attachments: [] }, US_SIM.subId);
    const expectedDrafts = await listDrafts();

    await undoMove(phone, await moveWithSnapshot(offerThread, 'transactions'));

    expect(await listDrafts()).toEqual(expectedDrafts);
  });

  test.each(['', 'STOP ALL'])('keep a draft that became %j after the move', async (body) => {
    await storeDraft(phone, offerThread.id, { body: 'STOP', attachments: [] });
    const snapshot = await moveWithSnapshot(offerThread, 'transactions');
    await storeDraft(phone, alertThread.id, { body, attachments: [] });

    await undoMove(phone, snapshot);

    expect(await listDrafts()).toMatchObject([{ body }, { body: '' }]);
  });

  test('get their schedules back', async () => {
    await scheduleMessage(phone, {
      threadId: offerThread.id,
      body: 'STOP',
      attachments: [],
      chosenSubId: null,
      sendAtMs: phone.clock.getTimeMs() + HOUR_MS,
    });

    await undoMove(phone, await moveWithSnapshot(offerThread, 'transactions'));

    expect(await listThreadSchedules(phone.database, offerThread.id)).toMatchObject([
      { body: 'STOP' },
    ]);
  });
});
