import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { listSenderRules } from '../../database/sender-rules';
import { applySenderRule, moveThread, removeSenderRule } from './apply-sender-rule';

const BLOCK = { category: 'spam', isBlocked: true, reportedAtMs: null };

test.each([PERSON_ADDRESS, BANK_ADDRESS])(
  'applies a move to later messages of %s',
  async (address) => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, address, OFFER_BODY);
    await moveThread(phone, thread.id, 'people');

    await receiveSms(phone, address, DEBIT_BODY);

    expect(await listAllThreads(phone)).toMatchObject([{ id: thread.id, category: 'people' }]);
  },
);

test("merges a moved thread into the sender's thread in that tab", async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);

  const threadId = await moveThread(phone, thread.id, 'transactions');

  expect(await listAllThreads(phone)).toMatchObject([{ id: threadId, unreadCount: 2 }]);
});

test("files a bank's later offer in Spam when only its offers are blocked", async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await applySenderRule(phone, thread.id, BLOCK, 'similarMessages');

  const offer = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);

  expect(offer.thread.category).toBe('spam');
});

test('blocks a contact', async () => {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await applySenderRule(phone, thread.id, BLOCK, 'allMessages');

  expect(await listAllThreads(phone)).toMatchObject([
    { category: 'spam', categorySource: 'blocked' },
  ]);
});

test('tells native code not to notify for a blocked sender', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await applySenderRule(phone, thread.id, BLOCK, 'allMessages');

  expect(phone.notifier.getState().silentSenderKeys).toEqual([PERSON_ADDRESS]);
});

test('sorts blocked messages by their content after unblocking', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await applySenderRule(phone, thread.id, BLOCK, 'allMessages');
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const [rule] = await listSenderRules(phone.database);

  await removeSenderRule(phone, rule);

  const categories = (await listAllThreads(phone)).map(({ category }) => category);
  expect(categories).toEqual(['transactions', 'promotions']);
});

test("clears a moved thread's notification", async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await moveThread(phone, thread.id, 'spam');

  expect(phone.notifier.getState().threadNotifications).toEqual([]);
});
