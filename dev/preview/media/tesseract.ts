import { once } from 'es-toolkit';
import { createWorker, OEM, PSM } from 'tesseract.js';

import { createCanvas, fillCanvas } from './browser-media';

/** dev/copy-vendor-files.ts provides these paths, so nothing comes from a CDN. */
const WORKER_OPTIONS = {
  cacheMethod: 'none',
  corePath: '/vendor/tesseract-core',
  langPath: '/vendor/tesseract-data',
  workerPath: '/vendor/tesseract/worker.min.js',
};
/** The Hindi data names parameters of the legacy engine, which this build logs as warnings. */
const QUIET_CONFIG = 'debug_file /dev/null';
/** A local threshold, which suits unevenly lit photos. */
const SAUVOLA_THRESHOLDING = '2';
/** Tesseract finds a few characters in any texture. */
const MIN_LINE_CONFIDENCE = 70;

export const loadTesseract = once(async () => {
  const worker = await createWorker(['eng', 'hin'], OEM.LSTM_ONLY, WORKER_OPTIONS, QUIET_CONFIG);
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    thresholding_method: SAUVOLA_THRESHOLDING,
  });
  return worker;
});

export async function recognizeWithTesseract(image: Blob): Promise<string> {
  // The browser decodes more formats than Tesseract, and applies the Exif orientation.
  const bitmap = await createImageBitmap(image);
  const canvas = createCanvas(bitmap.width, bitmap.height);
  fillCanvas(canvas, bitmap);
  const worker = await loadTesseract();
  const { data } = await worker.recognize(canvas, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
    .map(({ text }) => text.trim())
    .join('\n');
}
