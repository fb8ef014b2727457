import { once } from 'es-toolkit';
import { createWorker, OEM, PSM } from 'tesseract.js';

import { createCanvas } from './browser-media';

/** dev/copy-vendor-files.ts provides these paths, so nothing comes from a CDN. */
const WORKER_OPTIONS = {
  cacheMethod: 'none',
  corePath: '/vendor/tesseract-core',
  langPath: '/vendor/tesseract-data',
  workerPath: '/vendor/tesseract/worker.min.js',
};
/** The Hindi data names parameters of the legacy engine, which this build logs as warnings. */
const NO_LOGGING_CONFIG = 'debug_file /dev/null';
/** A local threshold, which suits unevenly lit photos. */
const SAUVOLA_THRESHOLDING = '2';
/** Tesseract finds a few characters in any texture. A misread line is kept for editing. */
const MIN_LINE_CONFIDENCE = 40;

export const loadTesseract = once(async () => {
  const worker = await createWorker(
    ['eng', 'hin'],
    OEM.LSTM_ONLY,
    WORKER_OPTIONS,
    NO_LOGGING_CONFIG,
  );
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    thresholding_method: SAUVOLA_THRESHOLDING,
  });
  return worker;
});

export async function recognizeWithTesseract(image: Blob): Promise<string> {
  // The browser decodes more formats than Tesseract, and applies the Exif orientation.
  const bitmap = await createImageBitmap(image);
  // The threshold expects dark text, so light text is read from the inverted image.
  const darkText = await recognizeFilteredImage(bitmap, 'none');
  const lightText = await recognizeFilteredImage(bitmap, 'invert(1)');
  return lightText.length > darkText.length ? lightText : darkText;
}

async function recognizeFilteredImage(bitmap: ImageBitmap, cssFilter: string): Promise<string> {
  const canvas = createCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d');
  if (context !== null) {
    context.filter = cssFilter;
    context.drawImage(bitmap, 0, 0);
  }
  const worker = await loadTesseract();
  const { data } = await worker.recognize(canvas, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
    .map(({ text }) => text.trim())
    .join('\n');
}
