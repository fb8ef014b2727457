/** The columns are documented in backup/backup-schema.ts. */
export const BACKUP_MIGRATION: string[] = [
  `CREATE TABLE backupState (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,
  `CREATE TABLE claimedMessages (messageId INTEGER PRIMARY KEY) STRICT`,
];
