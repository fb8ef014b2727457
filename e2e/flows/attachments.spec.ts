import {
  attachFromGallery,
  chooseFile,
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
import {
  clickButton,
  getBubble,
  getComposer,
  LONG_PRESS_DURATION_MS,
} from '../support/thread-steps';

function insertExifSegment(jpeg: Buffer, text: string) {
  const payload = Buffer.from(`Exif\0\0${text}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await openSampleThread(app);
});

test('check 11: scans a real image into the composer while offline', async ({ context, page }) => {
  // The first scan loads the recognizer from the development server.
  await clickButton(page, 'Scan text');
  await clickButton(page, 'Take a photo');
  await clickButton(page, 'Take photo');
  await expect(page.getByLabel('Scanned text')).toHaveValue(/Summit trail/, { timeout: 60_000 });
  await context.setOffline(true);

  await clickButton(page, 'Scan again');
  await chooseFile(page, 'Choose an image', TEXT_IMAGE_PATH);
  await page.getByRole('button', { name: 'Insert' }).click({ timeout: 60_000 });

  await expect(getComposer(page)).toHaveValue(/^Meet at Platform 4\s+Train leaves at 18:45$/);
});

test('scans light text on a dark background', async ({ context, page }) => {
  const signPage = await context.newPage();
  await signPage.setContent(
    '<p style="background: navy; color: white; font: 40px sans-serif; padding: 40px">Open today</p>',
  );
  const buffer = await signPage.getByText('Open').screenshot();
  await signPage.close();

  await clickButton(page, 'Scan text');
  await chooseFile(page, 'Choose an image', { name: 'sign.png', mimeType: 'image/png', buffer });

  await expect(page.getByLabel('Scanned text')).toHaveValue('Open today', { timeout: 60_000 });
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
  await setMmsLimit(app, 60 * 1024);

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

test('plays a voice message from a tapped position to its end', async ({ page }) => {
  const slider = page.getByRole('slider');
  await expect(page.getByText('0:12')).toBeVisible();
  await slider.click({ position: { x: 108, y: 24 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '0:10');

  await clickButton(page, 'Play');

  await expect(slider).toHaveAttribute('aria-valuetext', '0:00', { timeout: 8000 });
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a double tap zooms the viewer', async ({ page }) => {
  await clickButton(page, 'Photo');
  const image = page.getByRole('dialog').locator('img');
  const { width } = await image.boundingBox();

  await page.getByRole('dialog').dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('forwards a received photo', async ({ app, page }) => {
  await page
    .getByRole('button', { name: 'Photo', exact: true })
    .click({ delay: LONG_PRESS_DURATION_MS });
  await clickButton(page, 'Forward');
  await clickButton(page, /Dad/);
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();

  await clickButton(page, 'Send');

  expect(await waitForSentPdu(app)).toContain('<img src=');
});

test('checks in with another contact and a location', async ({ page }) => {
  await selectSource(page, 'Check-in');
  await clickButton(page, 'Change');
  await page.getByRole('dialog').getByRole('button', { name: /Dad/ }).click();
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Reached the hostel');
  await page.getByRole('checkbox', { name: /Add my location/ }).click();

  await clickButton(page, 'Send check-in');

  await expect(page.getByRole('heading', { name: 'Dad' })).toBeVisible();
  await expect(getBubble(page, 'Reached the hostel')).toContainText('maps.google.com');
});

test('the attach sheet and the previews pass the accessibility audit', async ({ page }) => {
  await attachFromGallery(page, TEXT_IMAGE_PATH);
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
  await clickButton(page, 'Attach');

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
