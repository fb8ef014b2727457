import { compactMp4 } from '../../domain/attachments/compact-mp4';
import {
  getMaxBitrate,
  JPEG_ENCODINGS,
  MIN_TOTAL_BITRATE,
  PNG_ENCODING,
  selectVideoEncoding,
} from '../../domain/attachments/media-encodings';
import type { Attachment } from '../../domain/messages/attachment';
import type { EncodingTask } from '../../services/media-services';
import type { Services } from '../../services/services';
import { createAttachmentUri } from './attachment-files';
import { importAttachment, importRecording } from './import-attachment';

export type CompressionTask = EncodingTask & { maxSizeBytes: number };

const MAX_VIDEO_ATTEMPT_COUNT = 3;
const RETRY_BITRATE_FRACTION = 0.9;

/**
 * Resolves to the best encoding that fits, or else to the smallest. A photo that already fits is
 * encoded too, which removes its location.
 */
export async function compressImage(
  services: Services,
  image: Attachment,
  { maxSizeBytes, signal }: CompressionTask,
): Promise<Attachment> {
  const isSmallEnough = image.sizeBytes <= maxSizeBytes;
  // Encoding would drop the animation, and GIF has no Exif.
  if (isSmallEnough && image.contentType === 'image/gif') {
    return image;
  }
  const canStayLossless = isSmallEnough && image.contentType === 'image/png';
  let result = image;
  for (const encoding of canStayLossless ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS) {
    const encodedFile = await services.mediaEncoder.encodeImage(image.uri, encoding);
    result = await importAttachment(services, encodedFile);
    if (result.sizeBytes <= maxSizeBytes || signal.aborted) {
      break;
    }
  }
  return result;
}

/** Resolves to `video` itself, without encoding, when it is too long for any bitrate. */
export async function compressVideo(
  services: Services,
  video: Attachment,
  task: CompressionTask,
): Promise<Attachment> {
  const { maxSizeBytes, signal } = task;
  if (video.sizeBytes <= maxSizeBytes) {
    return createCompactCopy(services, video);
  }
  let bitrate = getMaxBitrate(maxSizeBytes, await services.mediaReader.getDurationMs(video.uri));
  if (bitrate < MIN_TOTAL_BITRATE) {
    return video;
  }
  let result = video;
  for (let attemptIndex = 0; attemptIndex < MAX_VIDEO_ATTEMPT_COUNT; attemptIndex += 1) {
    const encoding = selectVideoEncoding(bitrate);
    const encodedFile = await services.mediaEncoder.encodeVideo(video.uri, encoding, task);
    result = await importRecording(services, encodedFile);
    if (result.sizeBytes <= maxSizeBytes || bitrate <= MIN_TOTAL_BITRATE || signal.aborted) {
      break;
    }
    const requestedBitrate = encoding.videoBitrate + encoding.audioBitrate;
    bitrate = requestedBitrate * (maxSizeBytes / result.sizeBytes) * RETRY_BITRATE_FRACTION;
  }
  return result;
}

async function createCompactCopy(services: Services, video: Attachment): Promise<Attachment> {
  const bytes = compactMp4(await services.files.readBytes(video.uri));
  const uri = createAttachmentUri(services, video.contentType);
  await services.files.writeBytes(uri, bytes);
  return { ...video, uri, sizeBytes: bytes.length };
}
