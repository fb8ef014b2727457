import { createTestPhone } from '../../../test/create-test-phone';
import { listAllThreads, PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { syncMessages } from '../sync/sync-messages';
import { markThreadsRead, markThreadsUnread } from './set-read-state';

test('marks messages read in the system store', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  await markThreadsRead(phone, [thread.id]);

  expect(phone.messageStore.listAllMessages()).toMatchObject([{ isRead: true }]);
});

test('marks a thread read without the SMS role', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  phone.smsRole.setHeld(false);

  await markThreadsRead(phone, [thread.id]);

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 0 }]);
});

test('keeps a thread marked unread through catch-up', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await markThreadsRead(phone, [thread.id]);

  await markThreadsUnread(phone, [thread.id]);
  await syncMessages(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 1 }]);
});
