export type BackupSchema = {
  /** The fields of `BackupState`. `value` is JSON. */
  backupState: { key: string; value: string };
  /** The messages that the running restore has added or matched. Each matches one record at most. */
  claimedMessages: { messageId: number };
};
