import { isEqual, orderBy } from 'es-toolkit';

import { getBackupState, updateBackupState } from '../../database/backup/backup-state';
import { BackupError } from '../../domain/backup/backup-error';
import { parseBackupFileName } from '../../domain/backup/backup-file-name';
import type { BackupLocation } from '../../domain/backup/backup-state';
import type { BackupStore, StoredFile, WebDavAccount } from '../../services/backup-services';
import type { Services } from '../../services/services';

export type StoredBackup = StoredFile & { createdAtMs: number };

const WEBDAV_ACCOUNT_KEY = 'backup.webDavAccount';

/** Does nothing when the user cancels the picker. */
export async function chooseDirectoryLocation(services: Services): Promise<void> {
  const directory = await services.backupStores.pickDirectory();
  if (directory !== null) {
    await saveLocation(services, { type: 'directory', ...directory });
  }
}

/** Saves `account` only after the server has accepted it. */
export async function connectWebDavLocation(
  services: Services,
  account: WebDavAccount,
): Promise<void> {
  await services.backupStores.openWebDavStore(account).list();
  // The password is stored with its URL, so it can never be sent to an earlier server.
  await services.secureStore.setValue(WEBDAV_ACCOUNT_KEY, JSON.stringify(account));
  await saveLocation(services, { type: 'webDav', url: account.url, username: account.username });
}

/** The backups in the previous location stay there. */
export async function saveLocation(
  { database, secureStore }: Services,
  location: BackupLocation | null,
): Promise<void> {
  if (!isEqual((await getBackupState(database)).location, location)) {
    await updateBackupState(database, {
      location,
      lastFailure: null,
      dailyFileNames: [],
      unverifiedFileNames: [],
    });
  }
  if (location?.type !== 'webDav') {
    await secureStore.deleteValue(WEBDAV_ACCOUNT_KEY);
  }
}

export async function openBackupStore({
  backupStores,
  database,
  secureStore,
}: Services): Promise<BackupStore> {
  const { location } = await getBackupState(database);
  if (location === null) {
    throw new BackupError('locationMissing');
  }
  if (location.type === 'directory') {
    return backupStores.openDirectoryStore(location.uri);
  }
  const accountJson = await secureStore.getValue(WEBDAV_ACCOUNT_KEY);
  if (accountJson === null) {
    throw new BackupError('unauthorized');
  }
  return backupStores.openWebDavStore(JSON.parse(accountJson));
}

/** Newest first. */
export async function listStoredBackups(services: Services): Promise<StoredBackup[]> {
  const store = await openBackupStore(services);
  const { unverifiedFileNames } = await getBackupState(services.database);
  const backups = (await store.list()).flatMap((file) => {
    const createdAtMs = parseBackupFileName(file.fileName);
    return createdAtMs === null || unverifiedFileNames.includes(file.fileName)
      ? []
      : { ...file, createdAtMs };
  });
  return orderBy(backups, ['createdAtMs'], ['desc']);
}
