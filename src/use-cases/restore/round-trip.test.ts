import * as fc from 'fast-check';

import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import {
  createBackupBytes,
  createPhoto,
  readUserData,
  reinstallApp,
  restoreBytes,
} from '../../../test/backup-steps';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  OFFER_BODY,
  PERSON_ADDRESS,
  SCAM_BODY,
} from '../../../test/messaging-steps';
import { processAllEvents } from '../../../test/mms-steps';
import { insertBlockedPhrase } from '../../database/blocked-phrases';
import { updateMessages } from '../../database/messages/update-messages';
import { updateSettings } from '../../database/settings';
import { saveCorrection } from '../../database/spending/corrections';
import { saveMerchantRule } from '../../database/spending/merchant-rules';
import { insertTrackerMark } from '../../database/spending/tracker-marks';
import { findThread } from '../../database/threads/get-threads';
import { DAY_MS, SECOND_MS } from '../../domain/time/durations';
import { blockThread } from '../blocking/block-thread';
import { unblockThread } from '../blocking/unblock-sender';
import { storeDraft } from '../drafts/store-draft';
import { scheduleMessage } from '../scheduling/schedule-message';
import { sendMessage } from '../sending/send-message';
import { syncMessages } from '../sync/sync-messages';
import { moveThread } from '../threads/apply-sender-rule';
import { markThreadsRead, markThreadsUnread } from '../threads/set-read-state';
import { updateThreads } from '../threads/update-threads';

const CORRECTION = {
  type: 'debit',
  amountMinor: 4200,
  currency: 'INR',
  merchantName: 'Chai',
  category: null,
  isExcluded: true,
};

/** What a user can do with a message or its thread. */
const USER_ACTIONS = {
  pin: (phone, { threadId }) =>
    updateThreads(phone, [threadId], { isPinned: true, isStarred: true }),
  archive: (phone, { threadId }) =>
    updateThreads(phone, [threadId], { isArchived: true, isMuted: true }),
  rename: ({ database }, { threadId }) =>
    database.updateTable('threads').set({ name: 'Trek' }).where('id', '=', threadId).execute(),
  star: ({ database }, { id }) => updateMessages(database, [id], { isStarred: 1 }),
  correct: ({ database }, { id }) => saveCorrection(database, id, CORRECTION),
  moveAll: (phone, { threadId }) => moveThread(phone, threadId, 'people'),
  moveSimilar: (phone, { threadId }) =>
    moveThread(phone, threadId, 'transactions', 'similarMessages'),
  block: (phone, { threadId }) =>
    blockThread(phone, threadId, { extent: 'allMessages', report: null }),
  blockSimilar: (phone, { threadId }) =>
    blockThread(phone, threadId, { extent: 'similarMessages', report: null }),
  unblock: async (phone, { threadId }) =>
    unblockThread(phone, await findThread(phone.database, threadId)),
  moveToSpam: (phone, { threadId }) => moveThread(phone, threadId, 'spam', 'similarMessages'),
  markRead: (phone, { threadId }) => markThreadsRead(phone, [threadId]),
  markUnread: (phone, { threadId }) => markThreadsUnread(phone, [threadId]),
  reply: async (phone, { threadId }) => {
    phone.clock.advanceTime(SECOND_MS);
    await sendMessage(phone, { threadId, body: 'STOP', attachments: [], chosenSubId: null });
    await processAllEvents(phone);
  },
  blockPhrase: ({ database }) => insertBlockedPhrase(database, 'sale'),
  renameMerchant: ({ database }) =>
    saveMerchantRule(database, { merchantKey: 'freshmart', name: 'Shop', category: 'other' }),
  dismissBill: ({ database }) => insertTrackerMark(database, 'bill:1', 'dismissed'),
  changeSettings: ({ database }) =>
    updateSettings(database, { theme: 'dark', monthlyBudgetsMinor: { INR: 100 } }),
  draft: async (phone, { threadId }) =>
    storeDraft(phone, threadId, {
      body: 'Draft',
      attachments: [await createPhoto(phone, 'draft')],
    }),
  schedule: (phone, { threadId }) =>
    scheduleMessage(phone, {
      threadId,
      body: 'Later',
      attachments: [],
      chosenSubId: null,
      sendAtMs: TEST_TIME_MS + DAY_MS,
    }),
};

const messageArbitrary = fc.record({
  address: fc.constantFrom(
    PERSON_ADDRESS,
    '2025550147',
    BANK_ADDRESS,
    'AD-HDFCBK-P',
    '56767',
    'a@example.com',
  ),
  body: fc.oneof(
    fc.constantFrom('', DEBIT_BODY, OFFER_BODY, SCAM_BODY),
    fc.string({ unit: 'grapheme' }),
  ),
  // Few distinct values, so that messages often share a time. The store truncates the date of an
  // MMS, so one never ties with an SMS: their order would be recorded nowhere.
  dateMs: fc.nat(3).map((seconds) => TEST_TIME_MS - DAY_MS + seconds * 1000 + 500),
  box: fc.constantFrom('inbox', 'inbox', 'inbox', 'sent', 'failed'),
  subId: fc.constantFrom(INDIAN_SIM.subId, US_SIM.subId),
  isRead: fc.boolean(),
  isGroup: fc.constantFrom(false, false, false, true),
  photos: fc.oneof(fc.constant([]), fc.array(fc.constantFrom('cat', 'dog'), { maxLength: 2 })),
});

const historyArbitrary = fc.array(
  fc.record({
    message: messageArbitrary,
    actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
    targetIndex: fc.nat(20),
  }),
  { maxLength: 12, size: 'max' },
);

async function addMessage(phone, { address, isGroup, photos, ...fields }) {
  const isMms = isGroup || photos.length > 0;
  const members = isGroup ? ['+919800000002', '+919800000003'] : [];
  const addresses =
    fields.box === 'inbox'
      ? { sender: address, recipients: isMms ? [...members, INDIAN_SIM.phoneNumber] : [] }
      : { sender: null, recipients: [address, ...members] };
  const attachments = await Promise.all(photos.map((content) => createPhoto(phone, content)));
  addSystemMessage(phone, { ...fields, ...addresses, isMms, attachments });
  await syncMessages(phone);
}

async function createPhoneWithHistory(history) {
  const phone = await createTestPhone();
  await updateSettings(phone.database, { ownSenderKeys: [INDIAN_SIM.phoneNumber] });
  for (const { message, actionName, targetIndex } of history) {
    await addMessage(phone, message);
    const messages = await listAllMessages(phone);
    await USER_ACTIONS[actionName](phone, messages[targetIndex % messages.length]);
  }
  return phone;
}

function assertForAllHistories(checkPhone) {
  const property = fc.asyncProperty(historyArbitrary, async (history) =>
    checkPhone(await createPhoneWithHistory(history)),
  );
  return fc.assert(property, { numRuns: 25 });
}

test('a new phone gets everything that the old one had', () =>
  assertForAllHistories(async (oldPhone) => {
    const newPhone = await createTestPhone();

    await restoreBytes(newPhone, await createBackupBytes(oldPhone));

    expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
  }));

test('a reinstalled app gets back everything that it had', () =>
  assertForAllHistories(async (phone) => {
    const bytes = await createBackupBytes(phone);
    const expectedData = await readUserData(phone);
    const reinstalledPhone = await reinstallApp(phone);

    await restoreBytes(reinstalledPhone, bytes);

    expect(await readUserData(reinstalledPhone)).toEqual(expectedData);
  }));

test('a second restore changes nothing', () =>
  assertForAllHistories(async (oldPhone) => {
    const bytes = await createBackupBytes(oldPhone);
    const newPhone = await createTestPhone();
    await restoreBytes(newPhone, bytes);
    const expectedData = await readUserData(newPhone);

    const result = await restoreBytes(newPhone, bytes);

    expect(result).toMatchObject({ addedCount: 0, pausedScheduleCount: 0, failure: null });
    expect(await readUserData(newPhone)).toEqual(expectedData);
  }));

test('a restore on the phone that made the backup changes nothing', () =>
  assertForAllHistories(async (phone) => {
    const bytes = await createBackupBytes(phone);
    const expectedData = await readUserData(phone);

    await restoreBytes(phone, bytes);

    expect(await readUserData(phone)).toEqual(expectedData);
  }));
