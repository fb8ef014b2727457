import { sumBy } from 'es-toolkit';

import { BackupError, type BackupFailure } from './backup-error';
import { MANIFEST_PATH } from './backup-format';
import { checkBackupSize } from './check-backup-size';

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

/** The metadata that macOS adds to a zip, under the name of each real file. */
const MACOS_METADATA_PATTERN = /(?:^|\/)\._[^/]*$/;

/** SMS Backup & Restore writes its call logs beside its messages. */
const CALL_LOG_PATTERN = /(?:^|\/)calls-[^/]*$/;

/** An attachment can be an XML file. */
const MEDIA_DIRECTORY_PATTERN = /(?:^|\/)media-\d+\//;

/** `directoryPath` is empty or ends in `/`. */
type ArchiveContent = { type: 'backup'; directoryPath: string } | { type: 'xml'; path: string };

/**
 * Locates the backup in an archive, also below a wrapping directory. Throws for an archive that must
 * not be extracted.
 */
export function locateArchiveContent(
  entries: { path: string; sizeBytes: number }[],
): ArchiveContent {
  const paths = entries.map(({ path }) => path);
  if (paths.some((path) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new BackupError('unsafeEntry');
  }
  checkBackupSize(sumBy(entries, ({ sizeBytes }) => sizeBytes));
  const [content, ...otherContents] = listContents(paths);
  if (content === undefined) {
    throw new BackupError(getMissingContentFailure(paths));
  }
  if (otherContents.length > 0) {
    throw new BackupError('nestedBackups');
  }
  return content;
}

function listContents(paths: string[]): ArchiveContent[] {
  return paths.flatMap((path): ArchiveContent[] => {
    if (hasFileName(path, MANIFEST_PATH)) {
      return [{ type: 'backup', directoryPath: path.slice(0, -MANIFEST_PATH.length) }];
    }
    const isIgnored = [MACOS_METADATA_PATTERN, CALL_LOG_PATTERN, MEDIA_DIRECTORY_PATTERN].some(
      (pattern) => pattern.test(path),
    );
    return /\.xml$/i.test(path) && !isIgnored ? [{ type: 'xml', path }] : [];
  });
}

function getMissingContentFailure(paths: string[]): BackupFailure {
  if (paths.some((path) => hasFileName(path, 'messages.ndjson'))) {
    return 'smsImportExport';
  }
  if (paths.some((path) => /\.zip$/i.test(path))) {
    return 'nestedBackups';
  }
  return paths.some((path) => CALL_LOG_PATTERN.test(path)) ? 'callLog' : 'notBackup';
}

function hasFileName(path: string, fileName: string): boolean {
  return path.split('/').at(-1) === fileName;
}

/** Percent-encodes the path of an entry, so that it can follow the URI of a directory. */
export function toUriPath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
