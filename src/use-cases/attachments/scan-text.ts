import type { MediaFile } from '../../services/media-views';
import type { Services } from '../../services/services';

/** Deletes `image` afterwards, because a scanned page is often private. */
export async function scanText(
  { files, textRecognizer }: Pick<Services, 'files' | 'textRecognizer'>,
  image: MediaFile,
): Promise<string> {
  try {
    return (await textRecognizer.recognizeText(image.uri)).trim();
  } finally {
    await files.deleteEntry(image.uri);
  }
}
