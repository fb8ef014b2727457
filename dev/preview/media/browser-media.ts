import type { Files } from '../../../src/services/files';
import type { FileContent } from '../../fakes/write-cache-file';

export async function readBlob(files: Files, uri: string): Promise<Blob> {
  return new Blob([(await files.readBytes(uri)).slice()]);
}

/** Rejects on the element's error event. */
function waitForEvent(element: HTMLMediaElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    element.addEventListener(eventName, resolve, { once: true });
    element.addEventListener('error', () => reject(new Error('The media cannot be decoded')));
  });
}

/** Loads an audio or video file for the duration of `operation`. */
export async function withMediaElement<Result>(
  blob: Blob,
  operation: (element: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result> {
  const element = document.createElement('video');
  element.src = URL.createObjectURL(blob);
  try {
    await waitForEvent(element, 'loadeddata');
    // MediaRecorder writes no duration, so the browser learns it only by seeking to the end.
    for (const positionSeconds of [Number.MAX_SAFE_INTEGER, 0]) {
      element.currentTime = positionSeconds;
      await waitForEvent(element, 'seeked');
    }
    return await operation(element);
  } finally {
    URL.revokeObjectURL(element.src);
  }
}

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), {
    width: Math.ceil(width),
    height: Math.ceil(height),
  });
}

export function fillCanvas(canvas: HTMLCanvasElement, source: CanvasImageSource): void {
  canvas.getContext('2d')?.drawImage(source, 0, 0, canvas.width, canvas.height);
}

export async function encodeCanvas(
  canvas: HTMLCanvasElement,
  contentType: string,
  quality?: number,
): Promise<FileContent> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, contentType, quality),
  );
  if (blob === null) {
    throw new Error(`The canvas cannot be encoded: width=${canvas.width}, height=${canvas.height}`);
  }
  return { contentType, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** Resolves after `recorder.stop()`. */
export async function recordWebm(recorder: MediaRecorder): Promise<FileContent> {
  const { data } = await new Promise<BlobEvent>((resolve) => {
    recorder.addEventListener('dataavailable', resolve);
    recorder.start();
  });
  return { contentType: 'video/webm', bytes: new Uint8Array(await data.arrayBuffer()) };
}
