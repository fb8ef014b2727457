import { createBackupBytes, listPrivateFiles, unzipTexts } from '../../../test/backup-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { getBackupState } from '../../database/backup/backup-state';
import { updateSettings } from '../../database/settings';
import { connectWebDavLocation, listStoredBackups } from './backup-location';
import { createUnattendedTask } from './backup-task';
import { deliverLocalBackup, runBackup } from './run-backup';

const REQUEST = { destination: 'location', password: 'correct horse' };

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await connectWebDavLocation(phone, {
    url: 'https://cloud.example.com/',
    username: 'asha',
    password: 'secret',
  });
});

test('a backup holds no account, credential or SIM id', async () => {
  await updateSettings(phone.database, { defaultSubId: 3 });

  const texts = await unzipTexts(await createBackupBytes(phone));

  expect(Object.values(texts).join()).not.toMatch(/cloud\.example|asha|secret|subId/i);
});

test('a verified upload is listed', async () => {
  await runBackup(phone, REQUEST, createUnattendedTask());

  expect(await listStoredBackups(phone)).toHaveLength(1);
});

test('a verified upload leaves no file in the app', async () => {
  await runBackup(phone, REQUEST, createUnattendedTask());

  expect(listPrivateFiles(phone)).toEqual([]);
});

test.each(['noNetwork', 'timeout', 'unauthorized'])('reports the failure %s', async (failure) => {
  phone.backupStores.conditions.failure = failure;

  const result = await runBackup(phone, REQUEST, createUnattendedTask());

  expect(result.failure).toBe(failure);
});

test.each(['noNetwork', 'timeout', 'unauthorized'])(
  'the failure %s keeps only the archive',
  async (failure) => {
    phone.backupStores.conditions.failure = failure;

    const result = await runBackup(phone, REQUEST, createUnattendedTask());

    expect(listPrivateFiles(phone)).toEqual([expect.stringContaining(result.backup.fileName)]);
  },
);

test('uploading the kept archive clears the failure', async () => {
  phone.backupStores.conditions.failure = 'noNetwork';
  const { backup } = await runBackup(phone, REQUEST, createUnattendedTask());
  phone.backupStores.conditions.failure = null;

  await deliverLocalBackup(phone, 'location', createUnattendedTask());

  expect(await getBackupState(phone.database)).toMatchObject({
    lastFailure: null,
    lastBackupAtMs: backup.createdAtMs,
  });
});

test('a cancelled picker does not count as a backup', async () => {
  phone.documents.saveDocument = async () => 'cancelled';

  await runBackup(phone, { ...REQUEST, destination: 'document' }, createUnattendedTask());

  expect((await getBackupState(phone.database)).lastBackupAtMs).toBeNull();
});

test('cancelling during compression leaves no file', async () => {
  const controller = new AbortController();
  const onProgress = (step) => step === 'compressing' && controller.abort();

  await expect(
    runBackup(phone, REQUEST, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ failure: 'cancelled' });

  expect(listPrivateFiles(phone)).toEqual([]);
});
