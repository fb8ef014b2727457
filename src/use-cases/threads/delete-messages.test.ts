import { sql } from 'kysely';

import { createTestPhone } from '../../../test/create-test-phone';
import {
  listAllMessages,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { runBackgroundTask } from '../events/run-background-task';
import { syncMessages } from '../sync/sync-messages';
import { deleteMessages, deleteThreads } from './delete-messages';

test('does not import a deleted thread again', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await deleteThreads(phone, [thread.id]);
  await syncMessages(phone);

  expect(await listAllThreads(phone)).toEqual([]);
});

test('deletes nothing without the SMS role', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  phone.smsRole.setHeld(false);

  await deleteThreads(phone, [thread.id]);

  expect(await listAllMessages(phone)).toHaveLength(1);
});

test('lowers the unread count when an unread message is deleted', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Are you there?');

  await deleteMessages(phone, [message.id]);

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 1 }]);
});

test("clears a deleted message's notification", async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await deleteMessages(phone, [message.id]);

  expect(phone.notifier.getState().threadNotifications).toEqual([]);
});

test("clears a deleted message's failure alert", async () => {
  const phone = await createTestPhone();
  phone.telephony.network.sendError = 'generic';
  const { message } = await sendSms(phone, PERSON_ADDRESS, 'Hello');

  await deleteMessages(phone, [message.id]);

  expect(phone.notifier.getState().alerts).toEqual([]);
});

describe('a message whose receive event is still queued', () => {
  let phone;
  let message;
  beforeEach(async () => {
    phone = await createTestPhone();
    await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Hello' });
    await syncMessages(phone);
    [message] = await listAllMessages(phone);
  });

  test('stays deleted after the event is processed', async () => {
    await deleteMessages(phone, [message.id]);
    await runBackgroundTask(phone);

    expect(await listAllMessages(phone)).toEqual([]);
  });

  test('is deleted when the database cannot grow', async () => {
    // SQLite raises max_page_count to the current page count.
    await sql`PRAGMA max_page_count = 1`.execute(phone.database);

    await deleteMessages(phone, [message.id]);

    expect(await listAllMessages(phone)).toEqual([]);
  });
});
