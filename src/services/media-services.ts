import type { Coordinates } from '../domain/attachments/location-url';
import type { ImageEncoding, VideoEncoding } from '../domain/attachments/media-encodings';
import type { MediaFile, MediaViews } from './media-views';

/** Android's photo picker, which needs no permission. It resolves to copies in the cache directory. */
export type Gallery = {
  /** Photos and videos. Empty when cancelled. */
  pickMedia(maxCount: number): Promise<MediaFile[]>;
  pickImage(): Promise<MediaFile | null>;
};

export type EncodingTask = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Each result is a new file in the cache directory. */
export type MediaEncoder = {
  /** The result is upright, has no metadata, and has no more pixels than the source. */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<MediaFile>;
  /** Bitrates are approximate. Rejects when `task.signal` aborts. */
  encodeVideo(uri: string, encoding: VideoEncoding, task: EncodingTask): Promise<MediaFile>;
};

/** Each function rejects when it cannot decode the file. */
export type MediaReader = {
  getDurationMs(uri: string): Promise<number>;
  /** The peak amplitude, from 0 to 1, of each of `peakCount` equal intervals. */
  listAudioPeaks(uri: string, peakCount: number): Promise<number[]>;
  /** Writes the first frame as a JPEG. */
  extractVideoFrame(uri: string, outputUri: string): Promise<void>;
};

export type TextRecognizer = {
  /** Reads Latin and Devanagari text without a network. Empty when the image has none. */
  recognizeText(imageUri: string): Promise<string>;
};

export type Locator = {
  /** Rejects without the permission or with location turned off. It has no timeout. */
  getCoordinates(): Promise<Coordinates>;
};

export type FileOpener = {
  /** Shows `file` in the app that handles its content type. */
  openFile(file: MediaFile): Promise<'opened' | 'noApp'>;
};

/** What attachments, Scan text and Check-in need from Android. */
export type MediaServices = {
  fileOpener: FileOpener;
  gallery: Gallery;
  locator: Locator;
  mediaEncoder: MediaEncoder;
  mediaReader: MediaReader;
  mediaViews: MediaViews;
  textRecognizer: TextRecognizer;
};
