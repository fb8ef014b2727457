import { updateMessages } from '../../src/database/messages/update-messages';
import { DAY_MS, SECOND_MS } from '../../src/domain/time/durations';
import { blockThread } from '../../src/use-cases/blocking/block-thread';
import { storeDraft } from '../../src/use-cases/drafts/store-draft';
import { scheduleMessage } from '../../src/use-cases/scheduling/schedule-message';
import { sendMessage } from '../../src/use-cases/sending/send-message';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { updateThreads } from '../../src/use-cases/threads/update-threads';
import { createBackupBytes, createPhoto, readUserData, restoreBytes } from '../backup-steps';
import { createTestPhone, TEST_TIME_MS } from '../create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { processAllEvents } from '../mms-steps';
import { interruptAtEachCall } from './interrupt-at-each-call';

const BLOCKED_ADDRESS = '+919800000009';

async function addConversation(phone) {
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');
  const request = { threadId: message.threadId, attachments: [], chosenSubId: null };
  await updateMessages(phone.database, [message.id], { isStarred: 1 });
  // A whole second, because an MMS that a sync imports has only the precision of the system store.
  phone.clock.advanceTime(SECOND_MS);
  await sendMessage(phone, {
    ...request,
    body: '',
    attachments: [await createPhoto(phone, 'map')],
  });
  await processAllEvents(phone);
  await scheduleMessage(phone, { ...request, body: 'Later', sendAtMs: TEST_TIME_MS + DAY_MS });
  await storeDraft(phone, message.threadId, { body: 'Bring the', attachments: [] });
}

async function createOldPhone() {
  const phone = await createTestPhone();
  await addConversation(phone);
  const { thread: bankThread } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await updateThreads(phone, [bankThread.id], { isArchived: true });
  const { thread: blockedThread } = await receiveSms(phone, BLOCKED_ADDRESS, 'Hello');
  await blockThread(phone, blockedThread.id, { extent: 'allMessages', report: null });
  await receiveSms(phone, BLOCKED_ADDRESS, 'Hello again');
  return phone;
}

test('a restore that is killed at any call and run again equals an uninterrupted one', async () => {
  const bytes = await createBackupBytes(await createOldPhone());
  const uninterruptedPhone = await createTestPhone();
  await restoreBytes(uninterruptedPhone, bytes);
  const expectedData = await readUserData(uninterruptedPhone);
  const phones = interruptAtEachCall(
    createTestPhone,
    async (appProcess) => restoreBytes(await appProcess.loadServices(), bytes),
    { type: 'kill', isAfterEffect: true },
  );

  for await (const phone of phones) {
    await syncWithPhone(phone);
    await restoreBytes(phone, bytes);

    expect(await readUserData(phone)).toEqual(expectedData);
  }
});
