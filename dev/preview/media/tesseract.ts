import { once } from 'es-toolkit';
import { createWorker, OEM } from 'tesseract.js';

import { createCanvas, fillCanvas } from './browser-media';

/** Tesseract finds a few characters in any texture, whereas ML Kit returns none. */
const MIN_CONFIDENCE = 50;

/** The Hindi data names parameters of the legacy engine, which this build logs as warnings. */
const QUIET_CONFIG = 'debug_file /dev/null';

/** dev/copy-vendor-files.ts provides these paths, so nothing comes from a CDN. */
export const loadTesseract = once(() =>
  createWorker(
    ['eng', 'hin'],
    OEM.LSTM_ONLY,
    {
      cacheMethod: 'none',
      corePath: '/vendor/tesseract-core',
      langPath: '/vendor/tesseract-data',
      workerPath: '/vendor/tesseract/worker.min.js',
    },
    QUIET_CONFIG,
  ),
);

export async function recognizeWithTesseract(image: Blob): Promise<string> {
  // The browser decodes more formats than Tesseract, and applies the Exif orientation.
  const bitmap = await createImageBitmap(image);
  const canvas = createCanvas(bitmap.width, bitmap.height);
  fillCanvas(canvas, bitmap);
  const { data } = await (await loadTesseract()).recognize(canvas);
  return data.confidence >= MIN_CONFIDENCE ? data.text : '';
}
