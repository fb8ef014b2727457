import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { chooseFile, clickButton } from './page-steps';
import { openThreadWith } from './thread-steps';

export const TEXT_IMAGE_PATH = 'test/fixtures/station-note.jpg';

export function openSampleThread(app: AppDriver) {
  return openThreadWith(app, 'Dinner at 8');
}

export async function selectSource(page: Page, name: string) {
  await clickButton(page, 'Attach');
  await clickButton(page.getByRole('dialog'), name);
}

export async function attachFromGallery(page: Page, file) {
  await clickButton(page, 'Attach');
  await chooseFile(page, 'Gallery', file);
}

/** A JPEG of random pixels, which compresses badly and contains no text. */
export async function createNoisePhoto(page: Page, width: number) {
  const dataUrl = await page.evaluate((canvasWidth) => {
    const pixels = new ImageData(canvasWidth, canvasWidth * 0.75);
    pixels.data.set(pixels.data.map(() => Math.random() * 256));
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: pixels.width, height: pixels.height });
    canvas.getContext('2d').putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, width);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'noise.jpg', mimeType: 'image/jpeg', buffer };
}

export function waitForTwoRecordedSeconds(page: Page) {
  return expect(page.getByRole('timer')).toHaveText(/^\W?0:(0[2-9]|[1-5]\d)/);
}

export async function startVideoRecording(page: Page) {
  await selectSource(page, 'Camera');
  await page.getByRole('radio', { name: 'Video' }).click();
  await clickButton(page, 'Start recording');
  await waitForTwoRecordedSeconds(page);
}

export function setMmsLimit(app: AppDriver, limitBytes: number) {
  return app.runOnPhone(({ mmsTransport }, sizeBytes) => {
    mmsTransport.carrier.maxMessageSizeBytes = sizeBytes;
  }, limitBytes);
}

/** Resolves to the PDU as Latin-1 text. The fake carrier accepts only a PDU within its limit. */
export async function waitForSentPdu(app: AppDriver) {
  const readPdu = () =>
    app.runOnPhone(({ mmsTransport }) =>
      new TextDecoder('latin1').decode(mmsTransport.sentMessages[0]?.pdu),
    );
  await expect.poll(async () => (await readPdu()).length, { timeout: 60_000 }).toBeGreaterThan(0);
  return readPdu();
}
