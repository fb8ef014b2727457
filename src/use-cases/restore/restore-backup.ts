import { clearClaims } from '../../database/backup/claimed-messages';
import {
  BackupError,
  getBackupFailure,
  type BackupFailure,
} from '../../domain/backup/backup-error';
import { splitIntoBatches } from '../../domain/backup/split-into-batches';
import type { Services } from '../../services/services';
import {
  reportProgress,
  requireFreeSpace,
  runBackupOperation,
  type BackupTask,
} from '../backup/backup-task';
import { configureNotifier } from '../notifications/configure-notifier';
import { relinkMerchantRules } from '../spending/relink-merchant-rules';
import { syncMessages } from '../sync/sync-messages';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { deleteSupersededPlaceholders } from './delete-superseded-placeholders';
import type { OpenedBackup } from './open-backup';
import { readMessageRecords, readPreferences, readThreadRecords } from './read-backup-content';
import { restoreMessages } from './restore-messages';
import { restoreBlockedPhrases, restorePreferences } from './restore-preferences';
import { restoreThread } from './restore-thread';

type RestoreCounts = { addedCount: number; skippedCount: number; pausedScheduleCount: number };

/** With a `failure`, the counts are those of the batches that were completed. */
export type RestoreResult = RestoreCounts & { failure: BackupFailure | null };

/** The rows of a message in the system store, the database and the search index. */
const ESTIMATED_MESSAGE_BYTES = 1500;

/** Merges `backup` into the phone. It deletes no content and sends nothing, so it can be run again. */
export async function restoreBackup(
  services: Services,
  backup: OpenedBackup,
  task: BackupTask,
): Promise<RestoreResult> {
  const counts = { addedCount: 0, skippedCount: 0, pausedScheduleCount: 0 };
  try {
    await checkPreconditions(services, backup);
    await runBackupOperation(services, () => mergeBackup(services, backup, counts, task));
    return { ...counts, failure: null };
  } catch (error) {
    const isDefaultApp = await services.smsRole.isHeld();
    return {
      ...counts,
      failure: getBackupFailure(error, isDefaultApp ? 'unexpected' : 'notDefaultApp'),
    };
  }
}

async function checkPreconditions(
  { files, permissions, smsRole }: Services,
  { summary }: OpenedBackup,
): Promise<void> {
  if (!(await smsRole.isHeld())) {
    throw new BackupError('notDefaultApp');
  }
  // Without it, the messages in the system store are unknown and would be added again.
  if ((await permissions.getStatus('sms')) !== 'granted') {
    throw new BackupError('noSmsPermission');
  }
  await requireFreeSpace(
    files,
    summary.mediaBytes + summary.messageCount * ESTIMATED_MESSAGE_BYTES,
  );
}

/** Increases `counts` after each batch. */
async function mergeBackup(
  services: Services,
  { contentUri, summary }: OpenedBackup,
  counts: RestoreCounts,
  task: BackupTask,
): Promise<void> {
  const { database, files } = services;
  await syncMessages(services);
  reportProgress(task, 'restoring', 0);
  const preferences = await readPreferences(files, contentUri);
  const context = {
    contentUri,
    overriddenSenderKeys: await restorePreferences(services, preferences),
  };

  await clearClaims(database);
  for await (const { records } of readMessageRecords(files, contentUri)) {
    for (const batch of splitIntoBatches(records)) {
      const addedCount = await restoreMessages(services, batch, context);
      counts.addedCount += addedCount;
      counts.skippedCount += batch.length - addedCount;
      const processedCount = counts.addedCount + counts.skippedCount;
      reportProgress(task, 'restoring', processedCount / summary.messageCount);
    }
  }
  await deleteSupersededPlaceholders(services);
  await clearClaims(database);
  await relinkMerchantRules(services);

  for await (const { records } of readThreadRecords(files, contentUri)) {
    for (const record of records) {
      counts.pausedScheduleCount += await restoreThread(services, record, context);
    }
  }
  // A phrase blocks only later messages, so it must not be in force while the history is added.
  await restoreBlockedPhrases(services, preferences.blockedPhrases);
  await configureNotifier(services);
  await registerNextAlarm(services);
}
