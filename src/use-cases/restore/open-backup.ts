import { sumBy } from 'es-toolkit';

import { locateArchiveContent, toUriPath } from '../../domain/backup/archive-entries';
import { BackupError, rethrowAs } from '../../domain/backup/backup-error';
import { checkBackupSize } from '../../domain/backup/check-backup-size';
import type { Services } from '../../services/services';
import { openBackupStore } from '../backup/backup-location';
import {
  reportProgress,
  requireFreeSpace,
  runBackupOperation,
  startTransfer,
  type BackupTask,
} from '../backup/backup-task';
import { deleteWorkingDirectory, openWorkingDirectory } from '../backup/working-files';
import { convertXmlBackup } from './convert-xml-backup';
import { validateBackup, validateRecords, type BackupSummary } from './validate-backup';

export type BackupSource =
  | { type: 'document'; uri: string; sizeBytes: number }
  | { type: 'location'; id: string; sizeBytes: number };

export type PasswordReason = 'encrypted' | 'wrongPassword';

export type OpenTask = BackupTask & {
  /** Resolves to null when the user cancels. */
  requestPassword(reason: PasswordReason): Promise<string | null>;
};

type UnpackedContent = { contentUri: string; summary: BackupSummary };

/** Extracted and validated. Its files are unencrypted, so it must be passed to `closeBackup`. */
export type OpenedBackup = UnpackedContent & { workingDirectoryUri: string };

/** "SMS Import / Export" writes these when it encrypts, and in its first format, a JSON array. */
const SMS_IMPORT_EXPORT_PATTERN = /^(?:SSEF|\[\s*\{\s*"_id")/;
const SIGNATURE_BYTES = 32;

/** Reads the whole of a backup or an XML file, and changes nothing on the phone. */
export async function openBackup(
  services: Services,
  source: BackupSource,
  task: OpenTask,
): Promise<OpenedBackup> {
  checkBackupSize(source.sizeBytes);
  // The copy and its content exist at the same time.
  await requireFreeSpace(services.files, 2 * source.sizeBytes);
  const workingDirectoryUri = openWorkingDirectory(services);
  const copyUri = `${workingDirectoryUri}source`;
  try {
    await copySource(services, source, copyUri, task);
    const content = await unpackFile(services, copyUri, `${workingDirectoryUri}content/`, task);
    await services.files.deleteEntry(copyUri);
    reportProgress(task, 'checking', 1);
    return { ...content, workingDirectoryUri };
  } catch (error) {
    await deleteWorkingDirectory(services, workingDirectoryUri);
    throw error;
  }
}

/** Waits for a running restore, whose current batch still reads the attachments. */
export function closeBackup(services: Services, backup: OpenedBackup): Promise<void> {
  return runBackupOperation(services, () =>
    deleteWorkingDirectory(services, backup.workingDirectoryUri),
  );
}

/** A cloud document can be a stream without random access, which reading a zip needs. */
async function copySource(
  services: Services,
  source: BackupSource,
  copyUri: string,
  task: BackupTask,
): Promise<void> {
  if (source.type === 'document') {
    reportProgress(task, 'opening', 0);
    return services.files.copyFile(source.uri, copyUri);
  }
  const store = await openBackupStore(services);
  await store.download(source.id, copyUri, startTransfer(task, 'downloading'));
}

async function unpackFile(
  services: Services,
  fileUri: string,
  outputUri: string,
  task: OpenTask,
): Promise<UnpackedContent> {
  const { archives, files } = services;
  const signature = String.fromCharCode(...(await files.readChunk(fileUri, 0, SIGNATURE_BYTES)));
  if (signature === '') {
    throw new BackupError('emptyFile');
  }
  if (SMS_IMPORT_EXPORT_PATTERN.test(signature)) {
    throw new BackupError('smsImportExport');
  }
  if (!signature.startsWith('PK')) {
    return unpackXml(services, fileUri, outputUri, task);
  }

  const entries = await archives.listEntries(fileUri).catch(rethrowAs('damaged'));
  const content = locateArchiveContent(entries);
  await requireFreeSpace(
    files,
    sumBy(entries, ({ sizeBytes }) => sizeBytes),
  );
  const password = entries.some(({ isEncrypted }) => isEncrypted)
    ? await requirePassword(task, 'encrypted')
    : null;
  await extractArchive(services, fileUri, outputUri, password, task);
  if (content.type === 'xml') {
    return unpackXml(services, outputUri + toUriPath(content.path), outputUri, task);
  }
  const contentUri = outputUri + toUriPath(content.directoryPath);
  return { contentUri, summary: await validateBackup(files, contentUri, task) };
}

async function unpackXml(
  { files }: Services,
  xmlUri: string,
  contentUri: string,
  task: BackupTask,
): Promise<UnpackedContent> {
  const unusableCount = await convertXmlBackup(files, xmlUri, contentUri, task);
  await files.deleteEntry(xmlUri);
  const totals = await validateRecords(files, contentUri, task);
  return { contentUri, summary: { ...totals, createdAtMs: null, unusableCount } };
}

/** Asks for another password until one is correct. */
async function extractArchive(
  services: Services,
  archiveUri: string,
  outputUri: string,
  password: string | null,
  task: OpenTask,
): Promise<void> {
  const result = await services.archives
    .extractArchive(archiveUri, outputUri, password, startTransfer(task, 'opening'))
    .catch(rethrowAs('damaged'));
  if (result === 'wrongPassword') {
    const nextPassword = await requirePassword(task, result);
    await extractArchive(services, archiveUri, outputUri, nextPassword, task);
  }
}

async function requirePassword(task: OpenTask, reason: PasswordReason): Promise<string> {
  const password = await task.requestPassword(reason);
  if (password === null) {
    throw new BackupError('cancelled');
  }
  return password;
}
