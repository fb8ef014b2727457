import type { BackupFailure } from './backup-error';

/** The password of a WebDAV location is in the secure store. */
export type BackupLocation =
  | { type: 'directory'; uri: string; name: string }
  | { type: 'webDav'; url: string; username: string };

/** A finished archive in the app's private storage. */
export type LocalBackup = {
  fileName: string;
  createdAtMs: number;
  sizeBytes: number;
  messageCount: number;
  missingAttachmentCount: number;
};

/** After 'notUploaded', the file is the `localBackup`. */
export type FailedAttempt = { outcome: 'notFinished' | 'notUploaded'; cause: BackupFailure };

/** Belongs to one installation, so no backup includes it. */
export type BackupState = {
  location: BackupLocation | null;
  lastBackupAtMs: number | null;
  /** Of the latest upload or daily backup. */
  lastFailure: FailedAttempt | null;
  localBackup: LocalBackup | null;
  /** Null while the daily backup is off. */
  nextDailyAtMs: number | null;
  /** The consecutive daily backups that started and did not end. */
  unfinishedDailyCount: number;
  /** The daily backups in `location` that this installation verified, oldest first. */
  dailyFileNames: string[];
  /** Uploads that were started and not verified, so `location` may hold a part of them. */
  unverifiedFileNames: string[];
};

export const INITIAL_BACKUP_STATE: BackupState = {
  location: null,
  lastBackupAtMs: null,
  lastFailure: null,
  localBackup: null,
  nextDailyAtMs: null,
  unfinishedDailyCount: 0,
  dailyFileNames: [],
  unverifiedFileNames: [],
};

export function getLocationName(location: BackupLocation): string {
  return location.type === 'directory' ? location.name : new URL(location.url).host;
}
