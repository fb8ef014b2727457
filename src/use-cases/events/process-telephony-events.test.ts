import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { runBackgroundTask } from './run-background-task';

test('replies from a notification on the receiving SIM', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Dinner?', US_SIM.subId);

  phone.eventQueue.queueEvent({ type: 'replyRequested', threadId: thread.id, body: 'Yes' });
  await runBackgroundTask(phone);

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'Yes', subId: US_SIM.subId }]);
});

test("sends the dialer's quick reply once when its event repeats", async () => {
  const phone = await createTestPhone();
  const event = phone.eventQueue.queueEvent({
    type: 'callReplyRequested',
    addresses: [PERSON_ADDRESS],
    body: 'In a meeting',
    subId: null,
  });
  await runBackgroundTask(phone);

  phone.eventQueue.repeatEvent(event);
  await runBackgroundTask(phone);

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'In a meeting' }]);
});

test('marks a thread read from its notification', async () => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');

  phone.eventQueue.queueEvent({ type: 'markReadRequested', threadId: thread.id });
  await runBackgroundTask(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 0 }]);
});

test('keeps a message that the system store refused', async () => {
  const phone = await createTestPhone();

  phone.eventQueue.queueEvent({
    type: 'smsReceived',
    address: PERSON_ADDRESS,
    body: 'Hello',
    timestamp: TEST_TIME_MS,
    subId: null,
    systemId: null,
  });
  await runBackgroundTask(phone);

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'Hello' }]);
});

test('leaves an event in the queue until its notification is posted', async () => {
  const phone = await createTestPhone();
  jest
    .spyOn(phone.notifier, 'postThreadNotification')
    .mockRejectedValueOnce(new Error('Process killed'));
  await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Hello' });

  await runBackgroundTask(phone).catch(() => {});

  expect(await phone.eventQueue.listEvents()).toMatchObject([{ type: 'smsReceived' }]);
});

test("notifies other threads while one thread's notification keeps failing", async () => {
  const phone = await createTestPhone();
  const { postThreadNotification } = phone.notifier;
  jest
    .spyOn(phone.notifier, 'postThreadNotification')
    .mockImplementation((notification) =>
      notification.channel === 'unknown'
        ? Promise.reject(new Error('Parcel too large'))
        : postThreadNotification(notification),
    );
  await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Hello' });
  await phone.receiveSms({ address: BANK_ADDRESS, body: DEBIT_BODY });

  await runBackgroundTask(phone).catch(() => {});

  expect(phone.notifier.postedNotifications).toMatchObject([{ channel: 'transactions' }]);
});

test('reports a reply whose thread no longer exists as not sent', async () => {
  const phone = await createTestPhone();

  phone.eventQueue.queueEvent({ type: 'replyRequested', threadId: 1, body: 'Yes' });
  await runBackgroundTask(phone);

  expect(phone.notifier.getState().alerts).toMatchObject([{ channel: 'failures' }]);
});
