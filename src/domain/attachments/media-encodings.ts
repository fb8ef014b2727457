import { clamp } from 'es-toolkit';

import { getAttachmentKind, type Attachment } from '../messages/attachment';
import { SECOND_MS } from '../time/durations';

export type ImageEncoding = {
  format: 'jpeg' | 'png';
  /** The limit for the width and the height, in pixels. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
};

/** Bitrates are in bits per second. */
export type VideoEncoding = {
  /** In pixels. */
  shortSide: number;
  frameRate: number;
  videoBitrate: number;
  audioBitrate: number;
};

export const PNG_ENCODING: ImageEncoding = { format: 'png', maxDimension: 2560, quality: 1 };

/** In descending order of output size. */
export const JPEG_ENCODINGS: ImageEncoding[] = [
  { format: 'jpeg', maxDimension: 2048, quality: 0.8 },
  { format: 'jpeg', maxDimension: 1600, quality: 0.75 },
  { format: 'jpeg', maxDimension: 1280, quality: 0.7 },
  { format: 'jpeg', maxDimension: 960, quality: 0.65 },
  { format: 'jpeg', maxDimension: 640, quality: 0.6 },
  { format: 'jpeg', maxDimension: 480, quality: 0.5 },
  { format: 'jpeg', maxDimension: 320, quality: 0.5 },
];

export const AUDIO_BITRATE = 24_000;
/** Of both tracks together. Below it a video is not watchable. */
export const MIN_TOTAL_BITRATE = 56_000;
const MAX_TOTAL_BITRATE = 1_500_000;

/** The rest of a file is for its container, and for an encoder that exceeds its bitrate. */
const PAYLOAD_FRACTION = 0.88;
const BITS_PER_BYTE = 8;

/** The bitrate at which a recording of `durationMs` fits in `sizeBytes`. */
export function getMaxBitrate(sizeBytes: number, durationMs: number): number {
  return (sizeBytes * PAYLOAD_FRACTION * BITS_PER_BYTE * SECOND_MS) / durationMs;
}

export function getMaxDurationMs(sizeBytes: number, bitrate: number): number {
  return Math.floor((sizeBytes * PAYLOAD_FRACTION * BITS_PER_BYTE) / bitrate) * SECOND_MS;
}

export function selectVideoEncoding(totalBitrate: number): VideoEncoding {
  const videoBitrate =
    Math.floor(clamp(totalBitrate, MIN_TOTAL_BITRATE, MAX_TOTAL_BITRATE)) - AUDIO_BITRATE;
  const bitrates = { videoBitrate, audioBitrate: AUDIO_BITRATE };
  if (videoBitrate >= 700_000) {
    return { ...bitrates, shortSide: 480, frameRate: 30 };
  }
  if (videoBitrate >= 300_000) {
    return { ...bitrates, shortSide: 360, frameRate: 24 };
  }
  return { ...bitrates, shortSide: videoBitrate >= 120_000 ? 240 : 144, frameRate: 15 };
}

/** An attachment's relative share of a message's space. Zero when it cannot be compressed. */
export function getCompressionWeight(attachment: Pick<Attachment, 'contentType'>): number {
  switch (getAttachmentKind(attachment)) {
    case 'video':
      return 6;
    case 'image':
      return attachment.contentType === 'image/svg+xml' ? 0 : 1;
    default:
      return 0;
  }
}
