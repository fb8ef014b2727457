/** Why a `BackupStore` did not complete a transfer. */
export type StoreFailure =
  | 'noNetwork'
  | 'timeout'
  | 'unauthorized'
  | 'locationMissing'
  | 'storeFull'
  | 'serverError'
  | 'notVerified';

/** Why a file cannot be restored. */
const FILE_FAILURES = [
  'emptyFile',
  'damaged',
  'newerVersion',
  'unsafeEntry',
  'tooLarge',
  'notBackup',
  'nestedBackups',
  'notUtf8',
  'callLog',
  'smsImportExport',
] as const;

type FileFailure = (typeof FILE_FAILURES)[number];

export type BackupFailure =
  | StoreFailure
  | FileFailure
  | 'noSpace'
  | 'notDefaultApp'
  | 'noSmsPermission'
  | 'cancelled'
  | 'interrupted'
  | 'unexpected';

/** The wording of the file system and of SQLite. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full/i;

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, options?: ErrorOptions) {
    super(`Backup operation failed: failure=${failure}`, options);
    this.failure = failure;
  }
}

/** `defaultFailure` applies to an error whose cause is not recognized. */
export function getBackupFailure(
  error: unknown,
  defaultFailure: BackupFailure = 'unexpected',
): BackupFailure {
  if (error instanceof BackupError) {
    return error.failure;
  }
  return DISK_FULL_PATTERN.test(String(error)) ? 'noSpace' : defaultFailure;
}

/** Returns a rejection handler that rethrows any error as a `BackupError`. */
export function rethrowAs(defaultFailure: BackupFailure): (error: unknown) => never {
  return (error) => {
    throw new BackupError(getBackupFailure(error, defaultFailure), { cause: error });
  };
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new BackupError('cancelled');
  }
}

/** True when the content of the file is the cause, so that opening it again cannot succeed. */
export function isFileFailure(failure: BackupFailure): boolean {
  return FILE_FAILURES.some((fileFailure) => fileFailure === failure);
}
