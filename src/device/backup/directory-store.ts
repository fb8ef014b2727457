import { Directory } from 'expo-file-system';

import { documentTreeModule } from '../../../modules/documents/document-tree-module';
import {
  BackupError,
  getBackupFailure,
  rethrowAs,
  throwIfCancelled,
} from '../../domain/backup/backup-error';
import { BACKUP_CONTENT_TYPE } from '../../domain/backup/backup-format';
import type { BackupStore, BackupStores } from '../../services/backup-services';
import { files } from '../files';
import { hasErrorCode } from './has-error-code';

export const pickDirectory: BackupStores['pickDirectory'] = async () => {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return { uri, name: await documentTreeModule.getDirectoryName(uri) };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
};

/** The id of a file is its `content:` URI. */
export function createDirectoryStore(treeUri: string): BackupStore {
  return {
    upload: async (sourceUri, fileName, { signal }) => {
      try {
        const uri = await documentTreeModule.createFile(treeUri, fileName, BACKUP_CONTENT_TYPE);
        await files.copyFile(sourceUri, uri);
      } catch (error) {
        const isFull = getBackupFailure(error) === 'noSpace';
        throw new BackupError(isFull ? 'storeFull' : 'locationMissing', { cause: error });
      }
      throwIfCancelled(signal);
    },
    list: () => documentTreeModule.listFiles(treeUri).catch(rethrowAs('locationMissing')),
    download: async (id, destinationUri, { signal }) => {
      await files.copyFile(id, destinationUri).catch(rethrowAs('locationMissing'));
      throwIfCancelled(signal);
    },
    delete: (id) => documentTreeModule.deleteFile(id).catch(rethrowAs('locationMissing')),
  };
}
