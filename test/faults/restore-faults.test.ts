import { updateMessages } from '../../src/database/messages/update-messages';
import { toStoredDateMs } from '../../src/domain/messages/system-message';
import { DAY_MS, SECOND_MS } from '../../src/domain/time/durations';
import { blockThread } from '../../src/use-cases/blocking/block-thread';
import { storeDraft } from '../../src/use-cases/drafts/store-draft';
import { scheduleMessage } from '../../src/use-cases/scheduling/schedule-message';
import { sendMessage } from '../../src/use-cases/sending/send-message';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { updateThreads } from '../../src/use-cases/threads/update-threads';
import {
  createBackupBytes,
  createPhoto,
  readUserData,
  restoreBytes,
  transferBackup,
} from '../backup-steps';
import { createTestPhone, startProcess, TEST_TIME_MS } from '../create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  PERSON_ADDRESS,
  receiveSms,
} from '../messaging-steps';
import { processAllEvents, sendMms } from '../mms-steps';
import { interruptAtEachCall } from './interrupt-at-each-call';

const BLOCKED_ADDRESS = '+919800000009';
const MMS_INTERVAL_MS = 333;

async function addConversation(phone) {
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');
  const request = { threadId: message.threadId, attachments: [], chosenSubId: null };
  await updateMessages(phone.database, [message.id], { isStarred: 1 });
  // All three are in one second, so the system store has two identical rows.
  for (const content of ['map', 'menu', 'map']) {
    phone.clock.advanceTime(MMS_INTERVAL_MS);
    const attachments = [await createPhoto(phone, content)];
    await sendMessage(phone, { ...request, body: '', attachments });
  }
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

/** An MMS that a sync imports after a kill has only the date that the system store keeps. */
async function readDataWithStoredDates(phone) {
  const { preferences, threads } = await readUserData(phone);
  return {
    preferences,
    storedRowCount: phone.messageStore.listAllMessages().length,
    threads: threads.map(({ messages, ...thread }) => ({
      ...thread,
      messages: messages
        .map((message) => JSON.stringify({ ...message, dateMs: toStoredDateMs(message) }))
        .sort(),
    })),
  };
}

test('a restore that is killed at any call and run again equals an uninterrupted one', async () => {
  const bytes = await createBackupBytes(await createOldPhone());
  const uninterruptedPhone = await createTestPhone();
  await restoreBytes(uninterruptedPhone, bytes);
  const expectedData = await readDataWithStoredDates(uninterruptedPhone);
  const phones = interruptAtEachCall(
    createTestPhone,
    async (appProcess) => restoreBytes(await appProcess.loadServices(), bytes),
    { type: 'kill', isAfterEffect: true },
  );

  for await (const phone of phones) {
    await syncWithPhone(phone);
    await restoreBytes(phone, bytes);

    expect(await readDataWithStoredDates(phone)).toEqual(expectedData);
  }
});

describe('after a restore is killed just after its insert into the system store', () => {
  /** Resolves to the restarted phone. */
  async function killRestore(oldPhone) {
    const phone = await createTestPhone();
    const kill = Promise.withResolvers();
    const messageStore = {
      ...phone.messageStore,
      insertMessages: async (messages) => {
        kill.resolve(await phone.messageStore.insertMessages(messages));
        return new Promise(() => {});
      },
    };
    await Promise.race([kill.promise, transferBackup(oldPhone, { ...phone, messageStore })]);
    return startProcess(phone);
  }

  test('the next restore has each MMS once, with its date in whole seconds', async () => {
    const oldPhone = await createOldPhone();
    const phone = await killRestore(oldPhone);

    await transferBackup(oldPhone, phone);

    const datesMs = (await listAllMessages(phone))
      .filter(({ isMms }) => isMms)
      .map(({ dateMs }) => dateMs);
    expect(datesMs).toEqual(new Array(3).fill(TEST_TIME_MS + SECOND_MS));
  });

  test('a backup of the phone adds nothing to the phone that has the exact dates', async () => {
    const oldPhone = await createOldPhone();
    const phone = await killRestore(oldPhone);

    const result = await transferBackup(phone, oldPhone);

    expect(result).toMatchObject({ failure: null, addedCount: 0, skippedCount: 7 });
  });

  test.each(['application/smil', 'Text/Plain'])(
    'the next restore does not duplicate an MMS whose file is %s',
    async (contentType) => {
      const oldPhone = await createTestPhone();
      const attachments = [{ ...(await createPhoto(oldPhone, 'notes')), contentType }];
      await sendMms(oldPhone, [PERSON_ADDRESS], { attachments });
      const phone = await killRestore(oldPhone);

      await transferBackup(oldPhone, phone);

      expect(await listAllMessages(phone)).toMatchObject([{ body: 'Hello', attachments: [{}] }]);
    },
  );
});
