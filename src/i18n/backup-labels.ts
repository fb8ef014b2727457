import type { BackupFailure } from '../domain/backup/backup-error';
import { MAX_BACKUP_BYTES } from '../domain/backup/backup-format';
import { formatFileSize } from './format-number';
import { i18n } from './i18n';

export function getFailureMessage(failure: BackupFailure): string {
  return i18n.t(`backup.failures.${failure}`, { limit: formatFileSize(MAX_BACKUP_BYTES) });
}
