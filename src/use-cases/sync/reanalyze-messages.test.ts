import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  receiveSms,
} from '../../../test/messaging-steps';
import { reanalyzeMarkedMessages, reanalyzeMessages } from './reanalyze-messages';

/** Below every `ANALYZER_VERSION`, and not the 0 that marks a message. */
const OLDER_VERSION = -1;

/** A phone on which an older analyzer read a debit as an offer. */
async function createPhoneWithOutdatedMessage() {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const { database } = phone;
  await database
    .updateTable('messages')
    .set({ analyzerVersion: OLDER_VERSION, category: 'promotions' })
    .execute();
  await database.updateTable('threads').set({ category: 'promotions' }).execute();
  await database.deleteFrom('transactions').execute();
  return phone;
}

test('moves a message whose category changed', async () => {
  const phone = await createPhoneWithOutdatedMessage();

  await reanalyzeMessages(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'transactions', unreadCount: 1 }]);
});

test('stores a transaction that the older analyzer missed', async () => {
  const phone = await createPhoneWithOutdatedMessage();

  await reanalyzeMessages(phone);

  const rows = await phone.database.selectFrom('transactions').select('amountMinor').execute();
  expect(rows).toEqual([{ amountMinor: 125_000 }]);
});

test("does not make a move wait for an older analyzer's messages", async () => {
  const phone = await createPhoneWithOutdatedMessage();

  await reanalyzeMarkedMessages(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ category: 'promotions' }]);
});
