import { BackupError } from './backup-error';
import { MAX_BACKUP_BYTES } from './backup-format';

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }
}
