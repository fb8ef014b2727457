import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { videoEncoderModule } from '../../../modules/media/video-encoder-module';
import type { MediaEncoder } from '../../services/media-services';
import { files } from '../files';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const PROGRESS_INTERVAL_MS = 250;

export const mediaEncoder: MediaEncoder = {
  encodeImage: async (uri, { format, maxDimension, quality }) => {
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    });
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SAVE_FORMATS[format], compress: quality })
      .finally(() => image.release());
    return { uri: result.uri, contentType: `image/${format}` };
  },

  encodeVideo: async (uri, encoding, { signal, onProgress }) => {
    const outputUri = `${files.cacheDirectoryUri}${files.createUniqueName()}.mp4`;
    const timer = setInterval(async () => {
      if (signal.aborted) {
        await videoEncoderModule.cancelEncoding(outputUri);
      } else {
        onProgress(await videoEncoderModule.getProgress(outputUri));
      }
    }, PROGRESS_INTERVAL_MS);
    try {
      await videoEncoderModule.encodeVideo(uri, outputUri, encoding);
      return { uri: outputUri, contentType: 'video/mp4' };
    } catch (error) {
      await files.deleteEntry(outputUri);
      throw error;
    } finally {
      clearInterval(timer);
    }
  },
};
