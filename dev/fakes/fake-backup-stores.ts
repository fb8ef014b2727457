import {
  BackupError,
  throwIfCancelled,
  type StoreFailure,
} from '../../src/domain/backup/backup-error';
import type { BackupStore, BackupStores } from '../../src/services/backup-services';
import type { Files } from '../../src/services/files';

type StoreConditions = {
  /** Makes every call to a store fail. */
  failure: StoreFailure | null;
};

export type FakeBackupStores = BackupStores & { conditions: StoreConditions };

/** The picker always returns one directory, and every WebDAV account exists. */
export function createFakeBackupStores(files: Files): FakeBackupStores {
  const conditions: StoreConditions = { failure: null };
  return {
    conditions,
    pickDirectory: async () => ({ uri: 'content://documents/tree/backups/', name: 'Backups' }),
    openDirectoryStore: (uri) => createLocalDirectoryStore(files, uri, conditions),
    openWebDavStore: ({ url }) => createLocalDirectoryStore(files, url, conditions),
  };
}

function createLocalDirectoryStore(
  files: Files,
  directoryUri: string,
  conditions: StoreConditions,
): BackupStore {
  function checkConditions(): void {
    if (conditions.failure !== null) {
      throw new BackupError(conditions.failure);
    }
  }

  const copyFile: BackupStore['download'] = async (sourceUri, destinationUri, options) => {
    checkConditions();
    throwIfCancelled(options.signal);
    await files.copyFile(sourceUri, destinationUri);
    options.onProgress(1);
  };

  return {
    upload: (sourceUri, fileName, options) => copyFile(sourceUri, directoryUri + fileName, options),
    download: copyFile,
    list: async () => {
      checkConditions();
      const uris = await files.listFiles(directoryUri);
      return Promise.all(
        uris.map(async (uri) => ({
          id: uri,
          fileName: uri.slice(directoryUri.length),
          sizeBytes: (await files.getSizeBytes(uri)) ?? 0,
        })),
      );
    },
    delete: async (id) => {
      checkConditions();
      await files.deleteEntry(id);
    },
  };
}
