import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  OFFER_BODY,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { blockThread } from './block-thread';
import { restoreBlock, unblockSender, unblockThread } from './unblock-sender';

const BLOCK_OPTIONS = { extent: 'allMessages', report: null } as const;

test('unblockSender sorts the thread by its content again', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await blockThread(phone, thread.id, BLOCK_OPTIONS);

  await unblockSender(phone, PERSON_ADDRESS);

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'unknown' }]);
});

test('restoreBlock returns the thread to Spam', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await blockThread(phone, thread.id, BLOCK_OPTIONS);
  const snapshot = await unblockSender(phone, thread.participantsKey);

  await restoreBlock(phone, snapshot);

  expect(await listAllThreads(phone)).toMatchObject([
    { category: 'spam', categorySource: 'blocked' },
  ]);
});

test('unblockThread resolves to the thread that the newest message merged into', async () => {
  const phone = await createTestPhone();
  const alert = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const offer = await receiveSms(phone, BANK_ADDRESS, OFFER_BODY);
  await blockThread(phone, offer.thread.id, BLOCK_OPTIONS);
  const blockedAlert = await receiveSms(
    phone,
    BANK_ADDRESS,
    '482916 is your OTP. Do not share it.',
  );

  expect(await unblockThread(phone, blockedAlert.thread)).toBe(alert.thread.id);
});
