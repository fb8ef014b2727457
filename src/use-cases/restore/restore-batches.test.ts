import {
  createBackupBytes,
  openBytes,
  restoreBytes,
  transferBackup,
} from '../../../test/backup-steps';
import { createTestPhone, TEST_TIME_MS } from '../../../test/create-test-phone';
import { addSystemMessage, listAllMessages } from '../../../test/messaging-steps';
import { MINUTE_MS } from '../../domain/time/durations';
import { restoreBackup } from './restore-backup';

/** More than one batch. */
const LARGE_MESSAGE_COUNT = 600;

let oldPhone;
let newPhone;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  newPhone = await createTestPhone();
});

function createLargeBackup() {
  for (let index = 0; index < LARGE_MESSAGE_COUNT; index++) {
    addSystemMessage(oldPhone, { body: `नमस्ते ${index}`, dateMs: TEST_TIME_MS - index * MINUTE_MS });
  }
  return createBackupBytes(oldPhone);
}

function fillDiskAfterFirstBatch({ messageStore }) {
  messageStore.insertMessages = jest
    .fn()
    .mockImplementationOnce(messageStore.insertMessages)
    .mockRejectedValue(new Error('database or disk is full'));
}

test('keeps identical messages that span several batches', async () => {
  for (let index = 0; index < LARGE_MESSAGE_COUNT; index++) {
    addSystemMessage(oldPhone);
  }

  expect(await transferBackup(oldPhone, newPhone)).toMatchObject({
    addedCount: LARGE_MESSAGE_COUNT,
    skippedCount: 0,
  });
});

test('reports noSpace when the disk fills', async () => {
  fillDiskAfterFirstBatch(newPhone);

  const { failure } = await restoreBytes(newPhone, await createLargeBackup());

  expect(failure).toBe('noSpace');
});

test('keeps the completed batches when the disk fills', async () => {
  fillDiskAfterFirstBatch(newPhone);

  const { addedCount } = await restoreBytes(newPhone, await createLargeBackup());

  expect(addedCount).toBeGreaterThan(0);
  expect(await listAllMessages(newPhone)).toHaveLength(addedCount);
});

test('adds no duplicate after an interruption between the system store and the database', async () => {
  const bytes = await createLargeBackup();
  const { insertMessages } = newPhone.messageStore;
  jest.spyOn(newPhone.messageStore, 'insertMessages').mockImplementationOnce(async (messages) => {
    await insertMessages(messages);
    throw new Error('Process killed');
  });
  await restoreBytes(newPhone, bytes);

  await restoreBytes(newPhone, bytes);

  expect(newPhone.messageStore.listAllMessages()).toHaveLength(LARGE_MESSAGE_COUNT);
  expect(await listAllMessages(newPhone)).toHaveLength(LARGE_MESSAGE_COUNT);
});

test('stops after the current batch when cancelled', async () => {
  const backup = await openBytes(newPhone, await createLargeBackup());
  const controller = new AbortController();
  const onProgress = (_step, fraction) => fraction > 0 && controller.abort();

  const { addedCount, failure } = await restoreBackup(newPhone, backup, {
    signal: controller.signal,
    onProgress,
  });

  expect(failure).toBe('cancelled');
  expect(addedCount).toBeLessThan(LARGE_MESSAGE_COUNT);
});
