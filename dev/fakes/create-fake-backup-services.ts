import type { BackupServices, FileDigests } from '../../src/services/backup-services';
import type { Files } from '../../src/services/files';
import { createFakeArchives } from './fake-archives';
import { createFakeBackupStores, type FakeBackupStores } from './fake-backup-stores';
import type { FakeFiles } from './fake-files';

export type FakeBackupServices = BackupServices & { backupStores: FakeBackupStores };

export function createFakeBackupServices(files: FakeFiles): FakeBackupServices {
  return {
    archives: createFakeArchives(files, files.listDescendants),
    backupStores: createFakeBackupStores(files),
    // A fake phone never suspends the process.
    backupWorker: { startWorker: async () => undefined },
    fileDigests: createFakeFileDigests(files),
  };
}

export function createFakeFileDigests(files: Files): FileDigests {
  return {
    computeSha256: async (uri) => {
      const digest = await crypto.subtle.digest('SHA-256', (await files.readBytes(uri)).slice());
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
