import { getBackupState, updateBackupState } from '../../database/backup/backup-state';
import { BackupError } from '../../domain/backup/backup-error';
import type { BackupStore } from '../../services/backup-services';
import type { Services } from '../../services/services';
import { openBackupStore } from './backup-location';
import { startTransfer, type BackupTask } from './backup-task';
import { deleteWorkingDirectory, getLocalBackupUri, openWorkingDirectory } from './working-files';

/** Resolves only when the store returns the same bytes that were uploaded. */
export async function uploadBackup(
  services: Services,
  fileName: string,
  task: BackupTask,
): Promise<void> {
  const { database, files } = services;
  const store = await openBackupStore(services);
  await deleteStoredFiles(store, (await getBackupState(database)).unverifiedFileNames);
  await updateBackupState(database, { unverifiedFileNames: [fileName] });
  await store.upload(getLocalBackupUri(files, fileName), fileName, startTransfer(task, 'saving'));
  await verifyUpload(services, store, fileName, task);
  await updateBackupState(database, { unverifiedFileNames: [] });
}

/** Ignores the names that `store` does not have. */
export async function deleteStoredFiles(store: BackupStore, fileNames: string[]): Promise<void> {
  for (const { id, fileName } of await store.list()) {
    if (fileNames.includes(fileName)) {
      await store.delete(id);
    }
  }
}

async function verifyUpload(
  services: Services,
  store: BackupStore,
  fileName: string,
  task: BackupTask,
): Promise<void> {
  const { fileDigests, files } = services;
  const storedFile = (await store.list()).find((file) => file.fileName === fileName);
  if (storedFile === undefined) {
    throw new BackupError('notVerified');
  }
  const directoryUri = openWorkingDirectory(services);
  try {
    await store.download(storedFile.id, directoryUri + fileName, startTransfer(task, 'verifying'));
    const expectedDigest = await fileDigests.computeSha256(getLocalBackupUri(files, fileName));
    if ((await fileDigests.computeSha256(directoryUri + fileName)) !== expectedDigest) {
      throw new BackupError('notVerified');
    }
  } finally {
    await deleteWorkingDirectory(services, directoryUri);
  }
}
