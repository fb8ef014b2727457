import { compactMp4 } from '../../domain/attachments/compact-mp4';
import { getDefaultFileName } from '../../domain/attachments/file-names';
import type { Attachment } from '../../domain/messages/attachment';
import type { MediaFile } from '../../services/media-views';
import type { Services } from '../../services/services';
import { createAttachmentUri } from './attachment-files';

/**
 * Copies `source` to the document directory, so that it outlives the cache, a `content:` permission
 * or a forwarded message. A source in the cache directory is moved.
 */
export async function importAttachment(
  services: Pick<Services, 'clock' | 'files'>,
  source: MediaFile & Partial<Pick<Attachment, 'fileName'>>,
): Promise<Attachment> {
  const { files } = services;
  const { contentType } = source;
  const uri = createAttachmentUri(services, contentType);
  await files.copyFile(source.uri, uri);
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes === null) {
    throw new Error(`The copy does not exist: uri=${uri}`);
  }
  if (source.uri.startsWith(files.cacheDirectoryUri)) {
    await files.deleteEntry(source.uri);
  }
  const fileName = source.fileName ?? getDefaultFileName(contentType);
  return { uri, contentType, fileName, sizeBytes };
}

/** Imports a small audio or video file from one of Android's muxers, without its padding. */
export async function importRecording(services: Services, file: MediaFile): Promise<Attachment> {
  const { files, mediaReader } = services;
  // Rejects for a file that the muxer could not finish, which expo-audio returns as a success.
  await mediaReader.getDurationMs(file.uri);
  await files.writeBytes(file.uri, compactMp4(await files.readBytes(file.uri)));
  return importAttachment(services, file);
}
