import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { chooseDirectoryLocation, listStoredBackups, openBackupStore } from './backup-location';
import { createUnattendedTask } from './backup-task';
import { disableDailyBackup, enableDailyBackup } from './configure-daily-backup';
import { runBackup } from './run-backup';

let phone;

// The clock starts at noon on 15 January.
beforeEach(async () => {
  phone = await createTestPhone();
  await chooseDirectoryLocation(phone);
  await enableDailyBackup(phone, 'correct horse');
});

async function advanceDays(dayCount) {
  for (let index = 0; index < dayCount; index++) {
    phone.clock.advanceTime(DAY_MS);
    await runBackgroundTask(phone);
  }
}

async function listBackupDays() {
  return (await listStoredBackups(phone)).map(({ createdAtMs }) => new Date(createdAtMs).getDate());
}

async function corruptNextUpload() {
  const store = await openBackupStore(phone);
  await phone.files.writeBytes('content://corrupt', Uint8Array.of(1));
  jest.spyOn(phone.backupStores, 'openDirectoryStore').mockReturnValueOnce({
    ...store,
    upload: (_sourceUri, ...rest) => store.upload('content://corrupt', ...rest),
  });
}

async function killDuringNextBackup() {
  const kill = Promise.withResolvers();
  jest.spyOn(phone.archives, 'createArchive').mockImplementationOnce(() => {
    kill.resolve();
    return new Promise(() => {});
  });
  void advanceDays(1);
  await kill.promise;
  phone = await startProcess(phone);
}

test('sets the alarm for 3:00 the next night', () => {
  expect(phone.alarmScheduler.getTriggerAtMs()).toBe(new Date(2027, 0, 16, 3).getTime());
});

test('encrypts every entry', async () => {
  await advanceDays(1);

  const [{ id }] = await listStoredBackups(phone);
  const entries = await phone.archives.listEntries(id);
  expect(new Set(entries.map(({ isEncrypted }) => isEncrypted))).toEqual(new Set([true]));
});

test('keeps the newest five', async () => {
  await advanceDays(7);

  expect(await listBackupDays()).toEqual([22, 21, 20, 19, 18]);
});

test('never deletes a manual backup', async () => {
  await runBackup(phone, { destination: 'location', password: null }, createUnattendedTask());

  await advanceDays(6);

  expect(await listBackupDays()).toContain(15);
});

test('deletes nothing when the new backup fails verification', async () => {
  await advanceDays(5);
  await corruptNextUpload();

  await advanceDays(1);

  expect(await listBackupDays()).toEqual([20, 19, 18, 17, 16]);
});

test('the next run deletes an upload that failed verification', async () => {
  await corruptNextUpload();

  await advanceDays(2);

  expect(await listBackupDays()).toEqual([17]);
});

test('notifies with the cause of a failed upload', async () => {
  phone.backupStores.conditions.failure = 'unauthorized';

  await advanceDays(1);

  expect(phone.notifier.getState().alerts).toMatchObject([
    { title: 'Backup not uploaded', text: 'The server refused the username or password.' },
  ]);
});

test('tries again six hours after a failure', async () => {
  phone.backupStores.conditions.failure = 'noNetwork';
  await advanceDays(1);
  phone.backupStores.conditions.failure = null;

  phone.clock.advanceTime(6 * HOUR_MS);
  await runBackgroundTask(phone);

  expect(await listBackupDays()).toEqual([16]);
});

test('retries a killed backup without notifying', async () => {
  const postAlert = jest.spyOn(phone.notifier, 'postAlert');
  await killDuringNextBackup();

  await advanceDays(1);

  expect(await listBackupDays()).toEqual([17]);
  expect(postAlert).not.toHaveBeenCalled();
});

test('notifies when the backup is killed repeatedly', async () => {
  await killDuringNextBackup();
  await killDuringNextBackup();
  await killDuringNextBackup();

  expect(phone.notifier.getState().alerts).toMatchObject([
    { text: 'Your phone stopped the daily backup before it finished.' },
  ]);
});

test('overlapping runs make one backup', async () => {
  phone.clock.advanceTime(DAY_MS);

  await Promise.all([runBackgroundTask(phone), runBackgroundTask(phone)]);

  expect(await listBackupDays()).toEqual([16]);
});

test('uploads nothing when the password is lost', async () => {
  phone.secureStore.values.clear();

  await advanceDays(1);

  expect(await listBackupDays()).toEqual([]);
});

test('makes no backup after it is turned off', async () => {
  await disableDailyBackup(phone);

  await advanceDays(1);

  expect(await listBackupDays()).toEqual([]);
});
