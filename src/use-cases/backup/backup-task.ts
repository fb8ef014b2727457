import { BackupError, throwIfCancelled } from '../../domain/backup/backup-error';
import type { TransferOptions } from '../../services/backup-services';
import type { Files } from '../../services/files';
import { createProcessLock } from '../concurrency/create-process-lock';

export type BackupStep =
  | 'preparing'
  | 'collecting'
  | 'compressing'
  | 'saving'
  | 'verifying'
  | 'downloading'
  | 'opening'
  | 'checking'
  | 'restoring';

/** Lets the caller of a long operation follow and cancel it. */
export type BackupTask = {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1 within `step`. */
  onProgress(step: BackupStep, fraction: number): void;
};

/** Left free, so that incoming messages can still be stored. */
const RESERVED_BYTES = 50 * 1024 ** 2;

/** Keeps a backup from overlapping a restore or another backup. */
export const runBackupOperation = createProcessLock();

export function createUnattendedTask(): BackupTask {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Throws when `task` is cancelled. */
export function reportProgress(task: BackupTask, step: BackupStep, fraction: number): void {
  throwIfCancelled(task.signal);
  task.onProgress(step, Math.min(fraction, 1));
}

export function startTransfer(task: BackupTask, step: BackupStep): TransferOptions {
  reportProgress(task, step, 0);
  return { signal: task.signal, onProgress: (fraction) => task.onProgress(step, fraction) };
}

export async function requireFreeSpace(files: Files, requiredBytes: number): Promise<void> {
  if ((await files.getFreeSpaceBytes()) < requiredBytes + RESERVED_BYTES) {
    throw new BackupError('noSpace');
  }
}
