import { difference } from 'es-toolkit';

import { listReferencedFileUris } from '../../database/attachment-references';
import { getFileExtension } from '../../domain/attachments/file-names';
import { HOUR_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';

type FileServices = Pick<Services, 'clock' | 'files'>;

const DIRECTORY_NAME = 'attachments/';
const CREATION_TIME_PATTERN = /\/(\d+)_[^/]*$/;
/** A newer file may belong to a draft that is not saved yet, or be open in another app. */
const MIN_UNUSED_AGE_MS = HOUR_MS;

/** For a file of a draft, a schedule or an unsent message. */
export function createAttachmentUri(services: FileServices, contentType: string): string {
  return services.files.documentDirectoryUri + createRelativePath(services, contentType);
}

/** For a file that can be created again, such as a video's poster or a copy for another app. */
export function createTemporaryUri(services: FileServices, contentType: string): string {
  return services.files.cacheDirectoryUri + createRelativePath(services, contentType);
}

export async function deleteUnusedFiles({
  clock,
  database,
  files,
}: FileServices & Pick<Services, 'database'>): Promise<void> {
  const maxCreatedAtMs = clock.getTimeMs() - MIN_UNUSED_AGE_MS;
  const oldUris = [
    ...(await files.listFiles(files.documentDirectoryUri + DIRECTORY_NAME)),
    ...(await files.listFiles(files.cacheDirectoryUri + DIRECTORY_NAME)),
  ].filter((uri) => Number(CREATION_TIME_PATTERN.exec(uri)?.[1] ?? Infinity) <= maxCreatedAtMs);
  if (oldUris.length === 0) {
    return;
  }
  for (const uri of difference(oldUris, await listReferencedFileUris(database))) {
    await files.deleteEntry(uri);
  }
}

function createRelativePath({ clock, files }: FileServices, contentType: string): string {
  const name = `${Math.floor(clock.getTimeMs())}_${files.createUniqueName()}`;
  return DIRECTORY_NAME + name + getFileExtension(contentType);
}
