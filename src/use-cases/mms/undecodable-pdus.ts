import { difference } from 'es-toolkit';

import { listDownloads } from '../../database/mms/downloads';
import type { Files } from '../../services/files';
import type { Services } from '../../services/services';

/** A download that cannot be decoded is kept here for as long as its placeholder exists. */
export function getUndecodablePduUri(files: Files, messageId: number): string {
  return `${getDirectoryUri(files)}${messageId}.mms`;
}

export async function deleteOrphanedPdus({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<void> {
  const uris = await files.listFiles(getDirectoryUri(files));
  const downloads = await listDownloads(database, ['deferred', 'queued', 'downloading', 'failed']);
  const referencedUris = downloads.map(({ messageId }) => getUndecodablePduUri(files, messageId));
  for (const uri of difference(uris, referencedUris)) {
    await files.deleteEntry(uri);
  }
}

function getDirectoryUri(files: Files): string {
  return `${files.documentDirectoryUri}undecodable-mms/`;
}
