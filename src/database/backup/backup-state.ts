import { INITIAL_BACKUP_STATE, type BackupState } from '../../domain/backup/backup-state';
import { readFields, writeFields } from '../key-value-tables';
import type { Database } from '../schema';

export function getBackupState(database: Database): Promise<BackupState> {
  return readFields(database, 'backupState', INITIAL_BACKUP_STATE);
}

export function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  return writeFields(database, 'backupState', changes);
}
