import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllThreads,
  receiveSms,
} from '../../../test/messaging-steps';
import { reanalyzeMessages } from './reanalyze-messages';

/** A phone on which an older analyzer read a debit as an offer. */
async function createPhoneWithOutdatedMessage() {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const { database } = phone;
  await database
    .updateTable('messages')
    .set({ analyzerVersion: 0, category: 'promotions' })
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
