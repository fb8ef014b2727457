import { readFileSync } from 'node:fs';

import { INDIAN_SIM } from '../../../dev/fakes/fake-telephony';
import {
  createBackupBytes,
  createPhoto,
  openBytes,
  readUserData,
  restoreBytes,
  transferBackup,
} from '../../../test/backup-steps';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  listAllMessages,
  listAllThreads,
  PERSON_ADDRESS,
  receiveSms,
} from '../../../test/messaging-steps';
import { getSettings } from '../../database/settings';
import { DAY_MS } from '../../domain/time/durations';
import { createUnattendedTask } from '../backup/backup-task';
import { blockThread } from '../blocking/block-thread';
import { runBackgroundTask } from '../events/run-background-task';
import { addOwnNumbers } from '../groups/add-own-numbers';
import { removeOwnNumber } from '../groups/remove-own-number';
import { queueMessage } from '../sending/queue-message';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';
import { openThread } from '../threads/open-thread';
import { closeBackup } from './open-backup';
import { restoreBackup } from './restore-backup';

const PENDING_DOWNLOAD = {
  contentLocation: 'http://mms.example/1',
  transactionId: '1',
  expiresAtMs: TEST_TIME_MS + DAY_MS,
  sizeBytes: 2048,
};

let oldPhone;
let newPhone;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  newPhone = await createTestPhone();
});

test.each([
  ['different', 'dog'],
  ['identical', 'cat'],
])('keeps two %s captionless photos of one second', async (_kind, secondContent) => {
  for (const content of ['cat', secondContent]) {
    addSystemMessage(oldPhone, {
      isMms: true,
      body: '',
      attachments: [await createPhoto(oldPhone, content)],
    });
  }
  addSystemMessage(newPhone, {
    isMms: true,
    body: '',
    attachments: [await createPhoto(newPhone, secondContent)],
  });

  await transferBackup(oldPhone, newPhone);

  const [{ messages }] = (await readUserData(newPhone)).threads;
  expect(messages.map(({ attachments }) => attachments[0].content)).toEqual([secondContent, 'cat']);
});

test('keeps a message whose attachment is missing', async () => {
  const photo = await createPhoto(oldPhone, 'cat');
  addSystemMessage(oldPhone, { isMms: true, body: 'Look', attachments: [photo] });
  await oldPhone.files.deleteEntry(photo.uri);

  await transferBackup(oldPhone, newPhone);

  expect(await listAllMessages(newPhone)).toMatchObject([{ body: 'Look', attachments: [] }]);
});

test('restores a queued message as failed', async () => {
  const threadId = await openThread(oldPhone, [PERSON_ADDRESS]);
  await queueMessage(oldPhone, { threadId, body: 'Hi', attachments: [], chosenSubId: null });

  await transferBackup(oldPhone, newPhone);
  await runBackgroundTask(newPhone);

  expect(await listAllMessages(newPhone)).toMatchObject([{ status: 'failed' }]);
});

test('does not send a restored queued message', async () => {
  const threadId = await openThread(oldPhone, [PERSON_ADDRESS]);
  await queueMessage(oldPhone, { threadId, body: 'Hi', attachments: [], chosenSubId: null });

  await transferBackup(oldPhone, newPhone);
  await runBackgroundTask(newPhone);

  expect(newPhone.telephony.sentMessages).toEqual([]);
});

test('posts no notification for restored unread messages', async () => {
  addSystemMessage(oldPhone, { isRead: false });

  await transferBackup(oldPhone, newPhone);
  await runBackgroundTask(newPhone);

  expect(newPhone.notifier.postedNotifications).toEqual([]);
});

test("stores a message without the old phone's subId", async () => {
  addSystemMessage(oldPhone, { subId: INDIAN_SIM.subId });

  await transferBackup(oldPhone, newPhone);

  expect(newPhone.messageStore.listAllMessages()).toMatchObject([{ subId: null }]);
});

test("keeps the phone's own rule for a sender", async () => {
  await moveThread(oldPhone, (await receiveSms(oldPhone, '56767', 'Old')).thread.id, 'spam');
  await moveThread(newPhone, (await receiveSms(newPhone, '56767', 'New')).thread.id, 'people');

  await transferBackup(oldPhone, newPhone);

  expect(await listAllThreads(newPhone)).toMatchObject([{ category: 'people' }]);
});

test('changes nothing without the SMS role', async () => {
  addSystemMessage(oldPhone);
  newPhone.smsRole.setHeld(false);

  expect(await transferBackup(oldPhone, newPhone)).toMatchObject({
    addedCount: 0,
    failure: 'notDefaultApp',
  });
});

test('changes nothing without the SMS permission', async () => {
  addSystemMessage(oldPhone);
  newPhone.permissions.setStatus('sms', 'denied');

  expect(await transferBackup(oldPhone, newPhone)).toMatchObject({
    addedCount: 0,
    failure: 'noSmsPermission',
  });
});

test('skips the placeholder of an MMS that the phone has since downloaded', async () => {
  addSystemMessage(oldPhone, { isMms: true, body: '', pendingDownload: PENDING_DOWNLOAD });
  addSystemMessage(newPhone, { isMms: true, body: 'Look' });

  expect(await transferBackup(oldPhone, newPhone)).toMatchObject({
    addedCount: 0,
    skippedCount: 1,
  });
});

test('replaces a restored placeholder with the MMS from a later backup', async () => {
  const laterPhone = await createTestPhone();
  addSystemMessage(oldPhone, { isMms: true, body: '', pendingDownload: PENDING_DOWNLOAD });
  addSystemMessage(laterPhone, { isMms: true, body: 'Look' });
  await transferBackup(oldPhone, newPhone);

  await transferBackup(laterPhone, newPhone);

  expect(await listAllMessages(newPhone)).toMatchObject([{ body: 'Look' }]);
});

test('never deletes a placeholder that the phone received', async () => {
  addSystemMessage(oldPhone, { isMms: true, body: 'Look' });
  addSystemMessage(newPhone, {
    isMms: true,
    body: '',
    subId: 1,
    pendingDownload: PENDING_DOWNLOAD,
  });

  await transferBackup(oldPhone, newPhone);

  expect(await listAllMessages(newPhone)).toHaveLength(2);
});

test('restores both a placeholder and an MMS of the same second', async () => {
  addSystemMessage(oldPhone, { isMms: true, body: '', pendingDownload: PENDING_DOWNLOAD });
  addSystemMessage(oldPhone, { isMms: true, body: 'Look' });

  await transferBackup(oldPhone, newPhone);

  expect(await listAllMessages(newPhone)).toHaveLength(2);
});

test('keeps a placeholder beside another MMS of the same second', async () => {
  addSystemMessage(oldPhone, { isMms: true, body: '', pendingDownload: PENDING_DOWNLOAD });
  addSystemMessage(oldPhone, { isMms: true, body: 'Look' });
  addSystemMessage(newPhone, { isMms: true, body: 'Look' });

  expect(await transferBackup(oldPhone, newPhone)).toMatchObject({
    addedCount: 1,
    skippedCount: 1,
  });
});

test('stores a text file under a type that the system store keeps apart from the body', async () => {
  const file = { ...(await createPhoto(oldPhone, 'notes')), contentType: 'text/plain' };
  const threadId = await openThread(oldPhone, [PERSON_ADDRESS]);
  await queueMessage(oldPhone, { threadId, body: '', attachments: [file], chosenSubId: null });

  await transferBackup(oldPhone, newPhone);

  expect(newPhone.messageStore.listAllMessages()).toMatchObject([
    { attachments: [{ contentType: 'application/octet-stream' }] },
  ]);
});

test('closing a backup during its restore loses no attachment', async () => {
  addSystemMessage(oldPhone, { isMms: true, attachments: [await createPhoto(oldPhone, 'cat')] });
  const backup = await openBytes(newPhone, await createBackupBytes(oldPhone));
  const onProgress = () => void closeBackup(newPhone, backup);

  await restoreBackup(newPhone, backup, { ...createUnattendedTask(), onProgress });

  expect(await listAllMessages(newPhone)).toMatchObject([{ attachments: [{ sizeBytes: 3 }] }]);
});

test('blocks a group that the phone already has', async () => {
  const groupMessage = { isMms: true, recipients: ['+919800000002', INDIAN_SIM.phoneNumber] };
  addSystemMessage(oldPhone, groupMessage);
  addSystemMessage(newPhone, groupMessage);
  await syncMessages(oldPhone);
  const [group] = await listAllThreads(oldPhone);
  await blockThread(oldPhone, group.id, { extent: 'allMessages', report: null });

  await transferBackup(oldPhone, newPhone);

  expect(await listAllThreads(newPhone)).toMatchObject([{ categorySource: 'blocked' }]);
});

test('removes an own number that the user had rejected', async () => {
  await removeOwnNumber(oldPhone, PERSON_ADDRESS);
  await addOwnNumbers(newPhone, [PERSON_ADDRESS]);

  await transferBackup(oldPhone, newPhone);

  expect((await getSettings(newPhone.database)).ownSenderKeys).not.toContain(PERSON_ADDRESS);
});

// Never regenerate this file: it stands for the backups that users already have.
test('restores a backup of format version 1', async () => {
  await restoreBytes(newPhone, readFileSync('test/fixtures/backup-version-1.zip'), ['version one']);

  expect(await readUserData(newPhone)).toMatchObject({
    preferences: {
      settings: { theme: 'dark' },
      blockedPhrases: ['lottery'],
      merchantRules: [{ name: 'Corner shop' }],
    },
    threads: [
      { kind: 'group', name: 'Trek', messages: [{ attachments: [{ content: 'summit' }] }] },
      {
        isPinned: true,
        draft: { body: 'See you' },
        schedules: [{ body: 'Happy birthday' }],
        messages: [{ body: 'नमस्ते 👋', isStarred: true }],
      },
      { participantsKey: '56767', categorySource: 'blocked' },
      {
        participantsKey: 'HDFCBK',
        category: 'transactions',
        messages: [{ correction: { amountMinor: 120_000 } }],
      },
    ],
  });
});
