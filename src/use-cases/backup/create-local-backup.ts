import { updateBackupState } from '../../database/backup/backup-state';
import { measureHistory } from '../../database/backup/measure-history';
import { createBackupFileName } from '../../domain/backup/backup-file-name';
import type { LocalBackup } from '../../domain/backup/backup-state';
import { checkBackupSize } from '../../domain/backup/check-backup-size';
import type { Services } from '../../services/services';
import { syncMessages } from '../sync/sync-messages';
import { requireFreeSpace, startTransfer, type BackupTask } from './backup-task';
import { createMediaCollector } from './media-collector';
import {
  deleteAbandonedBackupFiles,
  deleteWorkingDirectory,
  getLocalBackupUri,
  openWorkingDirectory,
} from './working-files';
import { writeBackupContent } from './write-backup-content';

const ESTIMATED_RECORD_BYTES = 600;

/** Writes a backup to the app's storage. It replaces the previous one only when it is complete. */
export async function createLocalBackup(
  services: Services,
  password: string | null,
  task: BackupTask,
): Promise<LocalBackup> {
  const { archives, database, files } = services;
  await syncMessages(services);
  const history = await measureHistory(database);
  const contentBytes = history.mediaBytes + history.messageCount * ESTIMATED_RECORD_BYTES;
  checkBackupSize(contentBytes);
  // The content and its archive exist at the same time.
  await requireFreeSpace(files, 2 * contentBytes);

  const directoryUri = openWorkingDirectory(services);
  try {
    const media = createMediaCollector(files, directoryUri, task.signal);
    const { createdAtMs, messageCount } = await writeBackupContent(
      services,
      directoryUri,
      media,
      history.messageCount,
      task,
    );
    const fileName = createBackupFileName(createdAtMs, files.createUniqueName());
    const archiveUri = getLocalBackupUri(files, fileName);
    await archives.createArchive(
      directoryUri,
      archiveUri,
      password,
      startTransfer(task, 'compressing'),
    );
    const localBackup = {
      fileName,
      createdAtMs,
      messageCount,
      sizeBytes: (await files.getSizeBytes(archiveUri)) ?? 0,
      missingAttachmentCount: media.getMissingCount(),
    };
    await updateBackupState(database, { localBackup, lastFailure: null });
    return localBackup;
  } finally {
    await deleteWorkingDirectory(services, directoryUri);
    await deleteAbandonedBackupFiles(services);
  }
}
