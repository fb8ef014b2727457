import { writeCacheFile } from '../../../dev/fakes/write-cache-file';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import { MAYA_ADDRESS, PHOTO, receiveMms, sendMms } from '../../../test/mms-steps';
import { getDraft } from '../../database/drafts';
import { DAY_MS } from '../../domain/time/durations';
import { storeDraft } from '../drafts/store-draft';
import { scheduleMessage } from '../scheduling/schedule-message';
import { syncWithPhone } from '../sync/sync-with-phone';
import { deleteMessages } from '../threads/delete-messages';
import { startDraft } from '../threads/start-draft';
import { shareAttachment } from './export-attachment';

/** A draft with a photo that another app shared. */
async function createDraft() {
  const phone = await createTestPhone();
  const sharedFile = await writeCacheFile(phone.files, PHOTO);
  const threadId = await startDraft(phone, [MAYA_ADDRESS], { body: '', attachments: [sharedFile] });
  const { attachments } = await getDraft(phone.database, threadId);
  return { phone, threadId, attachments };
}

async function isKeptAfterCleanup({ phone, attachments }, elapsedMs = DAY_MS) {
  phone.clock.advanceTime(elapsedMs);
  await syncWithPhone(phone);
  return phone.files.bytesByUri.has(attachments[0].uri);
}

test('keeps the file of a draft after the cache is cleared', async () => {
  const draft = await createDraft();

  await draft.phone.files.deleteEntry(draft.phone.files.cacheDirectoryUri);

  expect(await isKeptAfterCleanup(draft)).toBe(true);
});

test('keeps the file of a schedule', async () => {
  const draft = await createDraft();
  const { phone, threadId, attachments } = draft;
  const sendAtMs = TEST_TIME_MS + 7 * DAY_MS;

  await scheduleMessage(phone, { threadId, body: '', attachments, chosenSubId: null, sendAtMs });

  expect(await isKeptAfterCleanup(draft)).toBe(true);
});

test('keeps the file of a message that the system store refused', async () => {
  const draft = await createDraft();
  draft.phone.smsRole.setHeld(false);

  await sendMms(draft.phone, [MAYA_ADDRESS], { attachments: draft.attachments });

  expect(await isKeptAfterCleanup(draft)).toBe(true);
});

test('deletes the file of a sent message', async () => {
  const draft = await createDraft();

  await sendMms(draft.phone, [MAYA_ADDRESS], { attachments: draft.attachments });

  expect(await isKeptAfterCleanup(draft)).toBe(false);
});

test.each([
  ['keeps a new', 0, true],
  ['deletes an old', DAY_MS, false],
])('%s unreferenced file', async (_description, elapsedMs, isKeptExpected) => {
  const draft = await createDraft();

  await storeDraft(draft.phone, draft.threadId, { body: '', attachments: [] });

  expect(await isKeptAfterCleanup(draft, elapsedMs)).toBe(isKeptExpected);
});

test('a forwarded file outlives its message', async () => {
  const phone = await createTestPhone();
  const { message } = await receiveMms(phone, { attachments: [PHOTO] });
  const threadId = await startDraft(phone, ['+14155550199'], message);

  await deleteMessages(phone, [message.id]);

  const { attachments } = await getDraft(phone.database, threadId);
  expect(await phone.files.readBytes(attachments[0].uri)).toEqual(PHOTO.bytes);
});

test('the name of a received file is in no path', async () => {
  const phone = await createTestPhone();
  const attachments = [{ ...PHOTO, fileName: '../holiday.jpg' }];
  const { message } = await receiveMms(phone, { attachments });

  await shareAttachment(phone, message.attachments[0]);
  await startDraft(phone, [MAYA_ADDRESS], message);

  expect([...phone.files.bytesByUri.keys()].join()).not.toContain('holiday');
});
