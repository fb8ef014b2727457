import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { getBackupState, updateBackupState } from '../../database/backup/backup-state';
import { getBackupFailure } from '../../domain/backup/backup-error';
import type { FailedAttempt } from '../../domain/backup/backup-state';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { getFailureMessage } from '../../i18n/backup-labels';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import type { TimedJob } from '../timed-jobs/timed-job';
import { openBackupStore } from './backup-location';
import { createUnattendedTask } from './backup-task';
import { createLocalBackup } from './create-local-backup';
import { BACKUP_ALERT_KEY, deliverBackup } from './run-backup';
import { runInBackupWorker } from './run-in-backup-worker';
import { deleteStoredFiles } from './upload-backup';

/** Holds JSON: the password, or null when the user declined one. */
export const DAILY_PASSWORD_KEY = 'backup.dailyPassword';

export const KEPT_BACKUP_COUNT = 5;

const BACKUP_HOUR = 3;
const RETRY_DELAY_MS = 6 * HOUR_MS;
const REPORTED_INTERRUPTION_COUNT = 2;

export const dailyBackupJob: TimedJob = {
  getNextRunAtMs,

  async runJob(services) {
    if (await claimRun(services)) {
      await runInBackupWorker(services, () => attemptDailyBackup(services));
    }
  },
};

export function getNextBackupTimeMs(nowMs: number): number {
  const todaysRun = setHours(startOfDay(nowMs), BACKUP_HOUR);
  return (todaysRun.getTime() > nowMs ? todaysRun : addDays(todaysRun, 1)).getTime();
}

async function getNextRunAtMs({ clock, database }: Services): Promise<number | null> {
  const { nextDailyAtMs } = await getBackupState(database);
  const nowMs = clock.getTimeMs();
  const wasClockSetBack = nextDailyAtMs !== null && nextDailyAtMs > nowMs + 2 * DAY_MS;
  return wasClockSetBack ? nowMs : nextDailyAtMs;
}

/** Schedules the retry first, so that a failed or killed run is repeated and an overlapping one is not. */
function claimRun(services: Services): Promise<boolean> {
  return runInTransaction(services, async (transactionServices) => {
    const runAtMs = await getNextRunAtMs(transactionServices);
    const nowMs = services.clock.getTimeMs();
    if (runAtMs === null || runAtMs > nowMs) {
      return false;
    }
    await updateBackupState(transactionServices.database, {
      nextDailyAtMs: nowMs + RETRY_DELAY_MS,
    });
    return true;
  });
}

/** A killed run reports nothing, so a later run reports the kills when they repeat. */
async function attemptDailyBackup(services: Services): Promise<void> {
  const { database } = services;
  try {
    const { unfinishedDailyCount } = await getBackupState(database);
    if (unfinishedDailyCount >= REPORTED_INTERRUPTION_COUNT) {
      await reportFailure(services, { outcome: 'notFinished', cause: 'interrupted' });
    }
    await updateBackupState(database, { unfinishedDailyCount: unfinishedDailyCount + 1 });
    await runDailyBackup(services);
  } catch (error) {
    await reportFailure(services, { outcome: 'notFinished', cause: getBackupFailure(error) });
  }
  await updateBackupState(database, { unfinishedDailyCount: 0 });
}

async function runDailyBackup(services: Services): Promise<void> {
  const { clock, database, secureStore } = services;
  const passwordJson = await secureStore.getValue(DAILY_PASSWORD_KEY);
  if (passwordJson === null) {
    // A lost password must not result in an unencrypted backup.
    throw new Error(`The secure store has no value: key=${DAILY_PASSWORD_KEY}`);
  }
  const task = createUnattendedTask();
  const backup = await createLocalBackup(services, JSON.parse(passwordJson), task);
  const { failure } = await deliverBackup(services, backup, 'location', task);
  if (failure !== null) {
    return reportFailure(services, { outcome: 'notUploaded', cause: failure });
  }
  if ((await getBackupState(database)).nextDailyAtMs !== null) {
    await updateBackupState(database, { nextDailyAtMs: getNextBackupTimeMs(clock.getTimeMs()) });
  }
  await rotateDailyBackups(services, backup.fileName);
}

/** Deletes only this installation's own daily backups, never a manual one or another phone's. */
async function rotateDailyBackups(services: Services, verifiedFileName: string): Promise<void> {
  const { database } = services;
  const fileNames = [...(await getBackupState(database)).dailyFileNames, verifiedFileName];
  await updateBackupState(database, { dailyFileNames: fileNames });
  await deleteStoredFiles(await openBackupStore(services), fileNames.slice(0, -KEPT_BACKUP_COUNT));
  await updateBackupState(database, { dailyFileNames: fileNames.slice(-KEPT_BACKUP_COUNT) });
}

async function reportFailure(
  { database, notifier }: Services,
  attempt: FailedAttempt,
): Promise<void> {
  await notifier.postAlert({
    alertKey: BACKUP_ALERT_KEY,
    channel: 'failures',
    title: i18n.t(`backup.result.${attempt.outcome}`),
    text: getFailureMessage(attempt.cause),
    path: '/backup',
    retryMessageId: null,
  });
  await updateBackupState(database, { lastFailure: attempt });
}
