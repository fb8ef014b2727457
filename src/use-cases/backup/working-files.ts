import { atom } from 'jotai/vanilla';

import { getBackupState } from '../../database/backup/backup-state';
import type { Files } from '../../services/files';
import type { Services } from '../../services/services';

const openDirectoryUrisAtom = atom(() => new Set<string>());

/** Not in the cache, which Android may empty in the middle of an operation. */
function getWorkingRootUri(files: Files): string {
  return `${files.documentDirectoryUri}backup-work/`;
}

function getLocalBackupRootUri(files: Files): string {
  return `${files.documentDirectoryUri}backups/`;
}

export function getLocalBackupUri(files: Files, fileName: string): string {
  return getLocalBackupRootUri(files) + fileName;
}

/** Reserves a directory for unencrypted files. The caller must pass it to `deleteWorkingDirectory`. */
export function openWorkingDirectory({ files, store }: Services): string {
  const uri = `${getWorkingRootUri(files)}${files.createUniqueName()}/`;
  store.get(openDirectoryUrisAtom).add(uri);
  return uri;
}

export async function deleteWorkingDirectory(
  { files, store }: Services,
  uri: string,
): Promise<void> {
  store.get(openDirectoryUrisAtom).delete(uri);
  await files.deleteEntry(uri);
}

/** Deletes the working directories and archives that a killed, failed or earlier operation left. */
export async function deleteAbandonedBackupFiles({
  database,
  files,
  store,
}: Services): Promise<void> {
  const archiveUris = await files.listFiles(getLocalBackupRootUri(files));
  if (store.get(openDirectoryUrisAtom).size > 0) {
    return;
  }
  await files.deleteEntry(getWorkingRootUri(files));
  for (const uri of archiveUris) {
    const { localBackup } = await getBackupState(database);
    if (localBackup === null || !uri.endsWith(localBackup.fileName)) {
      await files.deleteEntry(uri);
    }
  }
}
