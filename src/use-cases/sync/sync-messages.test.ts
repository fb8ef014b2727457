import { createTestPhone, startProcess, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  listAllMessages,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
  sendSms,
} from '../../../test/messaging-steps';
import { HOUR_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { sendMessage } from '../sending/send-message';
import { openThread } from '../threads/open-thread';
import { updateThreads } from '../threads/update-threads';
import { SMS_RANGE_SIZE, syncMessages } from './sync-messages';
import { syncStatusAtom } from './sync-status';

async function createPhoneWithHistory(messageCount) {
  const phone = await createTestPhone();
  for (let index = 0; index < messageCount; index++) {
    addSystemMessage(phone, { body: `Text ${index}`, dateMs: TEST_TIME_MS - messageCount + index });
  }
  return phone;
}

async function importFirstRangeOnly(phone) {
  const { listMessages } = phone.messageStore;
  jest
    .spyOn(phone.messageStore, 'listMessages')
    .mockImplementationOnce(listMessages)
    .mockRejectedValueOnce(new Error('Process killed'));
  await syncMessages(phone).catch(() => {});
}

test('imports the newest messages first', async () => {
  const phone = await createPhoneWithHistory(1000);

  await importFirstRangeOnly(phone);

  expect((await listAllMessages(phone)).at(-1).body).toBe('Text 999');
});

test('reports an import that failed', async () => {
  const phone = await createPhoneWithHistory(1000);

  await importFirstRangeOnly(phone);

  expect(phone.store.get(syncStatusAtom)).toEqual({ state: 'failed' });
});

test('imports the older ranges when a newer one cannot be read', async () => {
  const phone = await createPhoneWithHistory(2 * SMS_RANGE_SIZE);
  jest.spyOn(phone.messageStore, 'listMessages').mockRejectedValueOnce(new Error('Row too big'));

  await syncMessages(phone).catch(() => {});

  expect(await listAllMessages(phone)).toHaveLength(SMS_RANGE_SIZE);
});

test.each([
  ['unarchives a thread for a message that another app received', TEST_TIME_MS + HOUR_MS, false],
  ['leaves a thread archived when it imports an older message', TEST_TIME_MS - HOUR_MS, true],
])('%s', async (_description, dateMs, isArchivedExpected) => {
  const phone = await createTestPhone();
  const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');
  await updateThreads(phone, [thread.id], { isArchived: true });
  addSystemMessage(phone, { dateMs });

  await syncMessages(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ isArchived: isArchivedExpected }]);
});

test('resumes an interrupted import', async () => {
  const phone = await createPhoneWithHistory(1000);
  await importFirstRangeOnly(phone);

  await syncMessages(await startProcess(phone));

  expect(await listAllMessages(phone)).toHaveLength(1000);
});

test('reads no body when the system store is unchanged', async () => {
  const phone = await createPhoneWithHistory(300);
  await syncMessages(phone);
  const listMessages = jest.spyOn(phone.messageStore, 'listMessages');

  await syncMessages(phone);

  expect(listMessages).not.toHaveBeenCalled();
});

test('keeps every message when thousands have the same date', async () => {
  const phone = await createTestPhone();
  Array.from({ length: 1500 }, () => addSystemMessage(phone, { dateMs: 0 }));
  addSystemMessage(phone, { dateMs: 1 });

  await syncMessages(phone);

  expect(await listAllMessages(phone)).toHaveLength(1501);
});

test.each(['007', 'null', '{"a":1}', "'); DROP TABLE messages; --", 'a\\"\n😀', ''])(
  'stores the body %j unchanged',
  async (body) => {
    const phone = await createTestPhone();
    addSystemMessage(phone, { body });

    await syncMessages(phone);

    expect(await listAllMessages(phone)).toMatchObject([{ body }]);
  },
);

test('does not duplicate messages that this app received and sent', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');
  await sendSms(phone, PERSON_ADDRESS, 'Yes');

  await syncMessages(phone);

  expect(await listAllMessages(phone)).toHaveLength(2);
});

test('keeps a message whose row id another app reused', async () => {
  const phone = await createTestPhone();
  const { systemId } = addSystemMessage(phone, { body: 'First' });
  await syncMessages(phone);
  phone.messageStore.removeMessage(systemId);
  addSystemMessage(phone, { body: 'Second', dateMs: TEST_TIME_MS });

  await syncMessages(phone);

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test('marks read what another app marked read', async () => {
  const phone = await createTestPhone();
  const { systemId } = addSystemMessage(phone);
  await syncMessages(phone);
  phone.messageStore.changeMessage(systemId, { isRead: true });

  await syncMessages(phone);

  expect(await listAllThreads(phone)).toMatchObject([{ unreadCount: 0 }]);
});

test.each(['outbox', 'queued', 'failed'])('does not send an imported %s message', async (box) => {
  const phone = await createTestPhone();
  addSystemMessage(phone, { box, sender: null, recipients: [PERSON_ADDRESS] });

  await syncMessages(phone);
  await runBackgroundTask(phone);

  expect(phone.telephony.sentMessages).toEqual([]);
});

test('does not notify for imported messages', async () => {
  const phone = await createPhoneWithHistory(3);

  await syncMessages(phone);
  await runBackgroundTask(phone);

  expect(phone.notifier.postedNotifications).toEqual([]);
});

test('sends while a long import is still running', async () => {
  const phone = await createPhoneWithHistory(4000);
  const threadId = await openThread(phone, [PERSON_ADDRESS]);
  const importPromise = syncMessages(phone);

  await sendMessage(phone, { threadId, body: 'Now', attachments: [], chosenSubId: null });

  expect([phone.telephony.sentMessages.length, phone.store.get(syncStatusAtom).state]).toEqual([
    1,
    'importing',
  ]);
  await importPromise;
});

test('imports nothing without the SMS permission', async () => {
  const phone = await createPhoneWithHistory(3);
  phone.permissions.setStatus('sms', 'denied');

  await syncMessages(phone);

  expect(await listAllMessages(phone)).toEqual([]);
});

test('does not report a finished import without the SMS permission', async () => {
  const phone = await createPhoneWithHistory(3);
  phone.permissions.setStatus('sms', 'denied');

  await syncMessages(phone);

  expect(phone.store.get(syncStatusAtom)).toEqual({ state: 'noAccess' });
});

test("pauses between ranges for a screen's consecutive queries", async () => {
  const phone = await createPhoneWithHistory(2000);
  const importPromise = syncMessages(phone);

  for (let queryCount = 0; queryCount < 10; queryCount++) {
    await listAllThreads(phone);
  }

  expect(await listAllMessages(phone)).toHaveLength(SMS_RANGE_SIZE);
  await importPromise;
});
