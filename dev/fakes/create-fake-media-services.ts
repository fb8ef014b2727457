import type { Coordinates } from '../../src/domain/attachments/location-url';
import { BINARY_CONTENT_TYPE } from '../../src/domain/mms/content-types';
import { SECOND_MS } from '../../src/domain/time/durations';
import type { Files } from '../../src/services/files';
import type { MediaServices } from '../../src/services/media-services';
import type { MediaFile } from '../../src/services/media-views';
import { createFakeMediaViews } from './fake-media-views';
import type { FakePermissions } from './fake-permissions';
import { writeCacheFile, type FileContent } from './write-cache-file';

/** Mutable state that tests and the simulator set and read. */
export type FakeMedia = {
  /** What the user picks next in the gallery. Empty cancels the picker. */
  gallerySelection: FileContent[];
  location: Coordinates | 'turnedOff' | 'noFix';
  isCameraAvailable: boolean;
  isRecognizerFailing: boolean;
  recognizedText: string;
  /** The duration of every audio and video file. */
  durationMs: number;
  /** The video encoder's actual bitrate divided by the requested one. */
  bitrateRatio: number;
};

export type FakeMediaServices = MediaServices & { media: FakeMedia };

export const SAMPLE_COORDINATES: Coordinates = { latitude: 12.97623, longitude: 77.59291 };

/** For a detailed 4:3 photo at quality 1, per squared pixel of its long side. */
const JPEG_BYTES_PER_PIXEL = 0.35;

/** Models file sizes and decodes nothing. An empty file counts as undecodable. */
export function createFakeMediaServices({
  files,
  permissions,
}: {
  files: Files;
  permissions: FakePermissions;
}): FakeMediaServices {
  const media: FakeMedia = {
    gallerySelection: [],
    location: SAMPLE_COORDINATES,
    isCameraAvailable: true,
    isRecognizerFailing: false,
    recognizedText: '',
    durationMs: 12 * SECOND_MS,
    bitrateRatio: 1,
  };

  async function requireDecodable(uri: string): Promise<void> {
    if ((await files.readBytes(uri)).length === 0) {
      throw new Error(`File cannot be decoded: uri=${uri}`);
    }
  }

  function pickMedia(maxCount: number): Promise<MediaFile[]> {
    const selection = media.gallerySelection.splice(0).slice(0, maxCount);
    return Promise.all(selection.map((content) => writeCacheFile(files, content)));
  }

  return {
    media,
    fileOpener: {
      openFile: async ({ contentType }) =>
        contentType === BINARY_CONTENT_TYPE ? 'noApp' : 'opened',
    },
    gallery: { pickMedia, pickImage: async () => (await pickMedia(1))[0] ?? null },
    locator: {
      getCoordinates: async () => {
        permissions.requirePermission('location');
        if (media.location === 'turnedOff') {
          throw new Error('Location is turned off');
        }
        return media.location === 'noFix' ? new Promise<never>(() => {}) : media.location;
      },
    },
    mediaEncoder: {
      encodeImage: async (uri, { format, maxDimension, quality }) => {
        await requireDecodable(uri);
        const sizeBytes = Math.min(
          (await files.readBytes(uri)).length,
          maxDimension ** 2 * quality * JPEG_BYTES_PER_PIXEL,
        );
        const bytes = new Uint8Array(sizeBytes);
        return writeCacheFile(files, { contentType: `image/${format}`, bytes });
      },
      encodeVideo: async (uri, { videoBitrate, audioBitrate }, { signal, onProgress }) => {
        await requireDecodable(uri);
        onProgress(0.5);
        if (signal.aborted) {
          throw new Error('The encoding was cancelled');
        }
        const bytesPerSecond = ((videoBitrate + audioBitrate) * media.bitrateRatio) / 8;
        const bytes = new Uint8Array((bytesPerSecond * media.durationMs) / SECOND_MS);
        return writeCacheFile(files, { contentType: 'video/mp4', bytes });
      },
    },
    mediaReader: {
      getDurationMs: async (uri) => {
        await requireDecodable(uri);
        return media.durationMs;
      },
      listAudioPeaks: async (_uri, peakCount) => new Array(peakCount).fill(1),
      extractVideoFrame: files.copyFile,
    },
    mediaViews: createFakeMediaViews(files, permissions, media),
    textRecognizer: {
      recognizeText: async (imageUri) => {
        await requireDecodable(imageUri);
        if (media.isRecognizerFailing) {
          throw new Error('Text recognition failed');
        }
        return media.recognizedText;
      },
    },
  };
}
