import { launchImageLibraryAsync, type ImagePickerOptions } from 'expo-image-picker';

import type { Gallery } from '../../services/media-services';
import type { MediaFile } from '../../services/media-views';

export const gallery: Gallery = {
  pickMedia: (maxCount) =>
    pickFiles({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }),
  pickImage: async () => (await pickFiles({ mediaTypes: ['images'] }))[0] ?? null,
};

async function pickFiles(options: ImagePickerOptions): Promise<MediaFile[]> {
  const { assets } = await launchImageLibraryAsync(options);
  return (assets ?? []).map(({ uri, mimeType, type }) => ({
    uri,
    contentType: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
  }));
}
