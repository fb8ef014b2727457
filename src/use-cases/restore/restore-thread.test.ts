import { createPhoto, readUserData, transferBackup } from '../../../test/backup-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import { listAllThreads, PERSON_ADDRESS, receiveSms, sendSms } from '../../../test/messaging-steps';
import { SCHEDULED_BODY, scheduleSms } from '../../../test/scheduling-steps';
import { listSchedules } from '../../database/schedules';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { storeDraft } from '../drafts/store-draft';
import { runBackgroundTask } from '../events/run-background-task';
import { openThread } from '../threads/open-thread';
import { updateThreads } from '../threads/update-threads';

let oldPhone;
let newPhone;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  newPhone = await createTestPhone();
});

async function typeDraft(phone, content) {
  await storeDraft(phone, await openThread(phone, [PERSON_ADDRESS]), content);
}

test('restores a schedule as paused', async () => {
  await scheduleSms(oldPhone);

  await transferBackup(oldPhone, newPhone);

  expect(await listSchedules(newPhone.database)).toMatchObject([
    { body: SCHEDULED_BODY, isPaused: true },
  ]);
});

test('does not send a restored schedule after sendAtMs', async () => {
  await scheduleSms(oldPhone);
  await transferBackup(oldPhone, newPhone);

  newPhone.clock.advanceTime(DAY_MS);
  await runBackgroundTask(newPhone);

  expect(newPhone.telephony.sentMessages).toEqual([]);
});

test('does not archive a thread that has a message newer than the backup', async () => {
  const { thread } = await receiveSms(oldPhone, PERSON_ADDRESS, 'Old');
  await updateThreads(oldPhone, [thread.id], { isArchived: true });
  newPhone.clock.advanceTime(DAY_MS);
  await receiveSms(newPhone, PERSON_ADDRESS, 'New');

  await transferBackup(oldPhone, newPhone);

  expect(await listAllThreads(newPhone)).toMatchObject([{ isArchived: false }]);
});

test('skips a draft that has been sent since the backup', async () => {
  await typeDraft(oldPhone, { body: 'See you ', attachments: [] });
  newPhone.clock.advanceTime(MINUTE_MS);
  await sendSms(newPhone, PERSON_ADDRESS, 'See you at eight');

  await transferBackup(oldPhone, newPhone);

  expect((await readUserData(newPhone)).threads).toMatchObject([{ draft: { body: '' } }]);
});

test('keeps the attachments of both drafts', async () => {
  await typeDraft(oldPhone, { body: '', attachments: [await createPhoto(oldPhone, 'cat')] });
  await typeDraft(newPhone, { body: '', attachments: [await createPhoto(newPhone, 'horse')] });

  await transferBackup(oldPhone, newPhone);

  expect((await readUserData(newPhone)).threads).toMatchObject([
    { draft: { attachments: [{ content: 'horse' }, { content: 'cat' }] } },
  ]);
});
