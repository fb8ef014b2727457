import type { Page } from '@playwright/test';

import {
  attachFromGallery,
  createNoisePhoto,
  openSampleThread,
  selectSource,
  setMmsLimit,
  startVideoRecording,
  TEXT_IMAGE_PATH,
  waitForSentPdu,
  waitForTwoRecordedSeconds,
} from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { clickButton, getButton, longPressUntilVisible } from '../support/page-steps';
import { getBubble } from '../support/thread-steps';

function insertExifSegment(jpeg: Buffer, text: string) {
  const payload = Buffer.from(`Exif\0\0${text}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

async function seekToTenthSecond(page: Page) {
  await page.getByText('0:12').waitFor();
  await page.getByRole('slider').click({ position: { x: 108, y: 24 } });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:10');
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await openSampleThread(app);
});

test('compresses a large photo to the limit', async ({ app, page }) => {
  await setMmsLimit(app, 300 * 1024);
  await attachFromGallery(page, await createNoisePhoto(page, 2000));

  await clickButton(page, 'Send');

  expect((await waitForSentPdu(app)).length).toBeLessThanOrEqual(300 * 1024);
});

test('removes Exif data from a photo that already fits', async ({ app, page }) => {
  const photo = await createNoisePhoto(page, 80);
  const buffer = insertExifSegment(photo.buffer, 'GPSLatitude');
  await attachFromGallery(page, { ...photo, buffer });

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).not.toContain('GPSLatitude');
});

test('records a video and compresses it to the limit', async ({ app, page }) => {
  await startVideoRecording(page);
  await clickButton(page, 'Stop recording');
  // The duration depends on the machine load, so the limit grows with it.
  const durationText = await getButton(page, /^Video, 0:\d\d$/)
    .getByText(/0:\d\d/)
    .textContent();
  await setMmsLimit(app, (20 + 20 * Number(durationText.slice(-2))) * 1024);

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toContain('video/webm');
});

test('records and sends a voice message', async ({ app, page }) => {
  await selectSource(page, 'Voice');
  await waitForTwoRecordedSeconds(page);
  await clickButton(page, 'Done');

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toContain('audio/wav');
});

test('plays a voice message from the tapped position', async ({ page }) => {
  const startPositions = await page.evaluateHandle(() => {
    const positions: number[] = [];
    document.addEventListener('seeking', ({ target }) => positions.push(target.currentTime), true);
    return positions;
  });
  await seekToTenthSecond(page);

  await clickButton(page, 'Play');

  await expect.poll(() => startPositions.evaluate(([seconds]) => Math.floor(seconds))).toBe(10);
});

test('rewinds a voice message at its end', async ({ page }) => {
  await seekToTenthSecond(page);

  await clickButton(page, 'Play');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00');
  // A playback failure also rewinds, and shows a toast.
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('a double tap zooms the viewer', async ({ page }) => {
  await clickButton(page, 'Photo');
  const image = page.getByRole('dialog').locator('img');
  const { width } = await image.boundingBox();

  await page.getByRole('dialog').dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('forwards a received photo', async ({ app, page }) => {
  await longPressUntilVisible(getButton(page, 'Photo'), page.getByRole('dialog'));
  await clickButton(page, 'Forward');
  await clickButton(page, /Dad/);
  await expect(getButton(page, 'Remove Photo')).toBeVisible();

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toContain('<img src=');
});

test('checks in with another contact and a location', async ({ page }) => {
  await selectSource(page, 'Check-in');
  await clickButton(page, 'Change');
  await clickButton(page.getByRole('dialog'), /Dad/);
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Reached the hostel');
  await page.getByRole('checkbox', { name: /Add my location/ }).click();

  await clickButton(page, 'Send check-in');

  await expect(page.getByRole('heading', { name: 'Dad' })).toBeVisible();
  await expect(getBubble(page, 'Reached the hostel')).toContainText('maps.google.com');
});

test('the attach sheet and the previews pass the accessibility audit', async ({ page }) => {
  await attachFromGallery(page, TEXT_IMAGE_PATH);
  await expect(getButton(page, 'Remove Photo')).toBeVisible();
  await clickButton(page, 'Attach');
  await page.getByRole('dialog').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
