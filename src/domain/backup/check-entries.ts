import { sumBy } from 'es-toolkit';

import { BackupError } from './backup-error';
import { MANIFEST_PATH, MAX_BACKUP_BYTES } from './backup-format';

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

/** Identifies an archive from its directory, and throws for one that must not be extracted. */
export function checkEntries(
  entries: { path: string; sizeBytes: number }[],
): 'backup' | 'zippedXml' {
  const paths = entries.map(({ path }) => path);
  if (paths.some((path) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new BackupError('unsafeEntry');
  }
  checkBackupSize(sumBy(entries, ({ sizeBytes }) => sizeBytes));
  if (paths.includes(MANIFEST_PATH)) {
    return 'backup';
  }
  if (paths.filter((path) => /^[^/]+\.xml$/i.test(path)).length === 1) {
    return 'zippedXml';
  }
  throw new BackupError(paths.includes('messages.ndjson') ? 'smsImportExport' : 'notBackup');
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }
}
