import type { Files } from '../../src/services/files';
import type { MediaFile } from '../../src/services/media-views';

export type FileContent = { contentType: string; bytes: Uint8Array };

export async function writeCacheFile(
  files: Files,
  { contentType, bytes }: FileContent,
): Promise<MediaFile> {
  const uri = files.cacheDirectoryUri + files.createUniqueName();
  await files.writeBytes(uri, bytes);
  return { uri, contentType };
}
