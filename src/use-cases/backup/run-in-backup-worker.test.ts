import { createTestPhone } from '../../../test/create-test-phone';
import { DAY_MS } from '../../domain/time/durations';
import { runBackgroundTask } from '../events/run-background-task';
import { chooseDirectoryLocation, listStoredBackups } from './backup-location';
import { createUnattendedTask } from './backup-task';
import { enableDailyBackup } from './configure-daily-backup';
import { deliverLocalBackup, runBackup } from './run-backup';
import { waitForBackupOperation } from './run-in-backup-worker';

let phone;
/** For each worker, the verified backups at the time when it ends. */
let workerResults;

beforeEach(async () => {
  phone = await createTestPhone();
  await chooseDirectoryLocation(phone);
  workerResults = [];
  phone.backupWorker.startWorker = async () => {
    workerResults.push(waitForBackupOperation(phone).then(() => listStoredBackups(phone)));
  };
});

function runManualBackup(destination) {
  return runBackup(phone, { destination, password: null }, createUnattendedTask());
}

test('a worker runs until the daily backup is verified', async () => {
  await enableDailyBackup(phone, null);
  phone.clock.advanceTime(DAY_MS);

  await runBackgroundTask(phone);

  expect(await workerResults[0]).toHaveLength(1);
});

test('a worker runs until a manual upload is verified', async () => {
  await runManualBackup('location');

  expect(await workerResults[0]).toHaveLength(1);
});

test('a worker runs until the upload of a kept file is verified', async () => {
  await runManualBackup('share');

  await deliverLocalBackup(phone, 'location', createUnattendedTask());

  expect(await workerResults[0]).toHaveLength(1);
});

test('no worker waits for the document picker', async () => {
  await runManualBackup('document');

  expect(workerResults).toEqual([]);
});
