import { createTestPhone } from '../../../test/create-test-phone';
import {
  listAllMessages,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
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
