import type { VideoEncoding } from '../../../src/domain/attachments/media-encodings';
import { SECOND_MS } from '../../../src/domain/time/durations';
import type { Files } from '../../../src/services/files';
import type { EncodingTask, MediaEncoder } from '../../../src/services/media-services';
import { writeCacheFile, type FileContent } from '../../fakes/write-cache-file';
import {
  createCanvas,
  encodeCanvas,
  fillCanvas,
  readBlob,
  recordWebm,
  withMediaElement,
} from './browser-media';

export function createBrowserEncoder(files: Files): MediaEncoder {
  return {
    encodeImage: async (uri, { format, maxDimension, quality }) => {
      const bitmap = await createImageBitmap(await readBlob(files, uri));
      const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
      const canvas = createCanvas(bitmap.width * scale, bitmap.height * scale);
      fillCanvas(canvas, bitmap);
      return writeCacheFile(files, await encodeCanvas(canvas, `image/${format}`, quality));
    },
    encodeVideo: async (uri, encoding, task) => {
      const content = await withMediaElement(await readBlob(files, uri), (video) =>
        recordPlayback(video, encoding, task),
      );
      task.signal.throwIfAborted();
      return writeCacheFile(files, content);
    },
  };
}

/** Takes as long as the video, because MediaRecorder encodes only a live stream. */
async function recordPlayback(
  video: HTMLVideoElement,
  { shortSide, frameRate, videoBitrate, audioBitrate }: VideoEncoding,
  { signal, onProgress }: EncodingTask,
): Promise<FileContent> {
  const scale = shortSide / Math.min(video.videoWidth, video.videoHeight);
  const canvas = createCanvas(video.videoWidth * scale, video.videoHeight * scale);
  const audioContext = new AudioContext();
  const audioDestination = audioContext.createMediaStreamDestination();
  audioContext.createMediaElementSource(video).connect(audioDestination);
  const recorder = new MediaRecorder(
    new MediaStream([
      ...canvas.captureStream().getTracks(),
      ...audioDestination.stream.getTracks(),
    ]),
    { videoBitsPerSecond: videoBitrate, audioBitsPerSecond: audioBitrate },
  );

  await video.play();
  const timer = setInterval(() => {
    fillCanvas(canvas, video);
    onProgress(video.currentTime / video.duration);
    if (video.ended || video.error !== null || signal.aborted) {
      clearInterval(timer);
      recorder.stop();
    }
  }, SECOND_MS / frameRate);
  const content = await recordWebm(recorder);
  video.pause();
  await audioContext.close();
  return content;
}
