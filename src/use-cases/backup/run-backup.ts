import { getBackupState, updateBackupState } from '../../database/backup/backup-state';
import {
  BackupError,
  getBackupFailure,
  type BackupFailure,
} from '../../domain/backup/backup-error';
import { BACKUP_CONTENT_TYPE } from '../../domain/backup/backup-format';
import type { LocalBackup } from '../../domain/backup/backup-state';
import type { Services } from '../../services/services';
import { reportProgress, runBackupOperation, type BackupTask } from './backup-task';
import { createLocalBackup } from './create-local-backup';
import { runInBackupWorker } from './run-in-backup-worker';
import { uploadBackup } from './upload-backup';
import { getLocalBackupUri } from './working-files';

/** Android's "Save as" picker, its share sheet, or the saved `BackupLocation`. */
export type BackupDestination = 'document' | 'share' | 'location';

export type BackupRequest = { destination: BackupDestination; password: string | null };

/** With a `failure`, `backup` did not reach `destination` and is still in the app's storage. */
export type BackupResult = {
  backup: LocalBackup;
  destination: BackupDestination;
  failure: BackupFailure | null;
};

export const BACKUP_ALERT_KEY = 'backup';

/** Rejects only when no backup file could be made. */
export function runBackup(
  services: Services,
  { destination, password }: BackupRequest,
  task: BackupTask,
): Promise<BackupResult> {
  return runForDestination(services, destination, async () =>
    deliverBackup(services, await createLocalBackup(services, password, task), destination, task),
  );
}

/** Sends the backup that is in the app's storage to `destination`. */
export function deliverLocalBackup(
  services: Services,
  destination: BackupDestination,
  task: BackupTask,
): Promise<BackupResult> {
  return runForDestination(services, destination, async () => {
    const { localBackup } = await getBackupState(services.database);
    if (localBackup === null) {
      throw new Error('backupState.localBackup is null');
    }
    return deliverBackup(services, localBackup, destination, task);
  });
}

export async function deleteLocalBackup(
  { database, files }: Services,
  { fileName }: LocalBackup,
): Promise<void> {
  await updateBackupState(database, { localBackup: null, lastFailure: null });
  await files.deleteEntry(getLocalBackupUri(files, fileName));
}

/** 'document' and 'share' wait for the user, which must not keep the phone awake. */
function runForDestination(
  services: Services,
  destination: BackupDestination,
  operation: () => Promise<BackupResult>,
): Promise<BackupResult> {
  return destination === 'location'
    ? runInBackupWorker(services, operation)
    : runBackupOperation(services, operation);
}

/** Call it inside a backup operation. */
export async function deliverBackup(
  services: Services,
  backup: LocalBackup,
  destination: BackupDestination,
  task: BackupTask,
): Promise<BackupResult> {
  const { database, notifier } = services;
  try {
    await transferFile(services, backup.fileName, destination, task);
  } catch (error) {
    const failure = getBackupFailure(error);
    if (destination === 'location' && failure !== 'cancelled') {
      await updateBackupState(database, {
        lastFailure: { outcome: 'notUploaded', cause: failure },
      });
    }
    return { backup, destination, failure };
  }
  await updateBackupState(database, { lastBackupAtMs: backup.createdAtMs, lastFailure: null });
  await notifier.cancelAlert(BACKUP_ALERT_KEY);
  // The receiving app may read a shared file long after the share sheet has closed.
  if (destination !== 'share') {
    await deleteLocalBackup(services, backup);
  }
  return { backup, destination, failure: null };
}

async function transferFile(
  services: Services,
  fileName: string,
  destination: BackupDestination,
  task: BackupTask,
): Promise<void> {
  const { documents, files } = services;
  const uri = getLocalBackupUri(files, fileName);
  reportProgress(task, 'saving', 0);
  switch (destination) {
    case 'location':
      return uploadBackup(services, fileName, task);
    case 'share':
      return documents.shareFile(uri, BACKUP_CONTENT_TYPE);
    case 'document': {
      const result = await documents.saveDocument({
        uri,
        fileName,
        contentType: BACKUP_CONTENT_TYPE,
      });
      if (result === 'cancelled') {
        throw new BackupError('cancelled');
      }
    }
  }
}
