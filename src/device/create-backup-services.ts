import { File } from 'expo-file-system';

import { backupWorkerModule } from '../../modules/telephony/backup-worker-module';
import type { BackupServices } from '../services/backup-services';
import { archives } from './backup/archives';
import { createDirectoryStore, pickDirectory } from './backup/directory-store';
import { httpClient } from './backup/http-client';
import { createWebDavStore } from './backup/webdav-store';

export function createBackupServices(): BackupServices {
  return {
    archives,
    backupStores: {
      pickDirectory,
      openDirectoryStore: createDirectoryStore,
      openWebDavStore: (account) => createWebDavStore(httpClient, account),
    },
    backupWorker: backupWorkerModule,
    fileDigests: { computeSha256: async (uri) => new File(uri).digest('SHA-256') },
  };
}
