import { INITIAL_BACKUP_STATE, type BackupState } from '../../domain/backup/backup-state';
import type { Database } from '../schema';

export async function getBackupState(database: Database): Promise<BackupState> {
  const rows = await database.selectFrom('backupState').selectAll().execute();
  const entries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...INITIAL_BACKUP_STATE, ...Object.fromEntries(entries) };
}

export async function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await database.insertInto('backupState').orReplace().values(rows).execute();
}
