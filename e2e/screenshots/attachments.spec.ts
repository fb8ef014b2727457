import type { AppDriver } from '../support/app-driver';
import {
  attachFromGallery,
  openSampleThread,
  selectSource,
  setMmsLimit,
  startVideoRecording,
  TEXT_IMAGE_PATH,
  waitForTwoRecordedSeconds,
} from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { chooseFile, clickButton, getButton } from '../support/page-steps';
import { openThreadWith } from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

const ANANYA_ADDRESS = '+919000010003';
const VCARD =
  'BEGIN:VCARD\nFN:Tenzin Dorje\nTEL:+14155550177\nTEL:+919000010099\nEMAIL:tenzin@example.com\nEND:VCARD';
const PDF_FILE = {
  name: 'Trek permit.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(9e3),
};

/** Each file is `[contentType, fileName, text]`. */
function receiveFiles(app: AppDriver, from: string, body: string, files: string[][]) {
  return app.runOnPhone(
    async ({ mmsTransport }, mms) => {
      const attachments = mms.files.map(([contentType, fileName, text]) => ({
        contentType,
        fileName,
        bytes: new TextEncoder().encode(text),
      }));
      await mmsTransport.receiveMms({ ...mms, attachments });
    },
    { from, body, files },
  );
}

function deleteStoredFile(app: AppDriver, contentType: string) {
  return app.runOnPhone(async ({ database, files }, type) => {
    const { uri } = await database
      .selectFrom('attachments')
      .select('uri')
      .where('contentType', '=', type)
      .executeTakeFirstOrThrow();
    await files.deleteEntry(uri);
  }, contentType);
}

function updateMedia(app: AppDriver, changes: object) {
  return app.runOnPhone(({ media }, values) => void Object.assign(media, values), changes);
}

test('received attachments', async ({ app, page }) => {
  await app.open();
  await openSampleThread(app);
  await expect(page.getByText('0:12')).toBeVisible();
  await page.getByRole('slider').click({ position: { x: 48, y: 24 } });
  await app.captureScreenshots('attachments-thread');
  await clickButton(page, 'Photo');
  await app.captureScreenshots('attachments-viewer');
  await clickButton(page, 'Close');

  await receiveFiles(app, ANANYA_ADDRESS, 'Our guide and the permit', [
    ['video/mp4', 'damaged.mp4', 'not a video'],
    ['text/x-vcard', 'tenzin.vcf', VCARD],
    ['application/pdf', 'Skandagiri trek permit, January 2027.pdf', ' '.repeat(84_000)],
  ]);
  await expect(page.getByText('Tenzin Dorje')).toBeVisible();
  await deleteStoredFile(app, 'video/mp4');
  await app.runOnPhone(({ appActivity }) => appActivity.setActive(true));
  await expect(page.getByText('No longer on this phone')).toBeVisible();
  await app.captureScreenshots('attachments-cards');
  await clickButton(page, /Tenzin Dorje/);
  await app.captureScreenshots('attachments-contact-sheet');
  await page.keyboard.press('Escape');
  await clickButton(page, /Skandagiri trek permit/);
  await app.captureScreenshots('attachments-file-sheet');
  await page.keyboard.press('Escape');

  const scamBody = 'USPS: Your parcel is held. Pay the $2.10 fee now at usps-fees.example/pay';
  await receiveFiles(app, '+12025550188', scamBody, [['image/jpeg', 'label.jpg', 'x']]);
  await expect(() => openThreadWith(app, 'usps-fees')).toPass();
  await expect(page.getByText('Hidden for your safety')).toBeVisible();
  await app.captureScreenshots('attachments-spam');
  await clickButton(page, /Hidden for your safety/);
  await app.captureScreenshots('attachments-spam-dialog');
});

test('attaching and sending', async ({ app, page }) => {
  await app.open({ preparePhone: (phone) => phone.permissions.setResponse('location', 'blocked') });
  await openSampleThread(app);
  await clickButton(page, 'Attach');
  await app.captureScreenshots('attach-sheet');
  await clickButton(page, 'Location');
  await app.captureScreenshots('attach-permission-refused');

  await clickButton(page, 'Voice');
  await expect(page.getByRole('alert')).toBeHidden();
  await waitForTwoRecordedSeconds(page);
  await app.captureScreenshots('attach-voice');
  await clickButton(page, 'Done');
  await selectSource(page, 'Camera');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await app.captureScreenshots('attach-camera');
  await clickButton(page, 'Take photo');
  await expect(getButton(page, 'Remove Photo')).toBeVisible();
  await app.captureScreenshots('attach-previews');
  await clickButton(page, 'Remove Audio');
  await startVideoRecording(page);
  await app.captureScreenshots('attach-camera-recording');
  await clickButton(page, 'Stop recording');

  await setMmsLimit(app, 2 * 1024);
  await clickButton(page, 'Send');
  await expect(page.getByText('Too large to send')).toBeVisible();
  await app.captureScreenshots('attach-too-large');
  await selectSource(page, 'Contact');
  await app.captureScreenshots('attach-contact');
  await clickButton(page.getByRole('dialog'), /Dad/);
  await setMmsLimit(app, 150 * 1024);
  await clickButton(page, 'Send');
  await expect(page.getByText('Getting it ready')).toBeHidden({ timeout: 60_000 });
  await expect(getButton(page, /^Video/).locator('img')).toBeVisible();
  await app.captureScreenshots('attachments-sent');
  await clickButton(page, /^Video/);
  await app.captureScreenshots('attachments-video');
  await clickButton(page, 'Close');
  await deleteStoredFile(app, 'video/webm');
  await clickButton(page, /^Video/);
  await expect(page.getByText('Can’t show this here')).toBeVisible();
  await app.captureScreenshots('attachments-viewer-error');
});

test('camera failure and compression progress', async ({ app, page }) => {
  await app.open();
  await openSampleThread(app);
  await updateMedia(app, { isCameraAvailable: false });
  await selectSource(page, 'Camera');
  await expect(page.getByText('Camera unavailable')).toBeVisible();
  await app.captureScreenshots('attach-camera-error');
  await clickButton(page, 'Close');

  await attachFromGallery(page, { ...PDF_FILE, name: 'damaged.jpg', mimeType: 'image/jpeg' });
  await clickButton(page, 'Send');
  await expect(page.getByText('It may be damaged')).toBeVisible();
  await app.captureScreenshots('attach-encoding-error');
  await clickButton(page, 'Remove Photo');

  await attachFromGallery(page, [TEXT_IMAGE_PATH, TEXT_IMAGE_PATH]);
  await app.runOnPhone(({ mediaEncoder }) => {
    const { encodeImage } = mediaEncoder;
    let callCount = 0;
    mediaEncoder.encodeImage = (...parameters) =>
      ++callCount === 1 ? encodeImage(...parameters) : new Promise(() => {});
  });
  await clickButton(page, 'Send');
  await app.captureScreenshots('attach-compressing');
});

test('Scan text and Check-in', async ({ app, page }) => {
  await app.open();
  await openSampleThread(app);
  await clickButton(page, 'Scan text');
  await app.captureScreenshots('scan-start');
  await clickButton(page, 'Take a photo');
  await clickButton(page, 'Switch camera');
  await app.captureScreenshots('scan-camera');
  await clickButton(page, 'Take photo');
  await app.captureScreenshots('scan-reading');
  await expect(page.getByText('No text found')).toBeVisible({ timeout: 60_000 });
  await app.captureScreenshots('scan-no-text');
  await chooseFile(page, 'Choose an image', PDF_FILE);
  await expect(page.getByText('Couldn’t read this image')).toBeVisible();
  await app.captureScreenshots('scan-error');
  await chooseFile(page, 'Choose an image', TEXT_IMAGE_PATH);
  await expect(page.getByLabel('Scanned text')).toBeVisible();
  await app.captureScreenshots('scan-result');
  await clickButton(page, 'Insert');
  await app.captureScreenshots('scan-inserted');

  await selectSource(page, 'Check-in');
  await page.getByRole('checkbox', { name: /Add my location/ }).click();
  await app.captureScreenshots('check-in-form');
  await updateMedia(app, { location: 'noFix' });
  await clickButton(page, 'Send check-in');
  await app.captureScreenshots('check-in-locating');
  await expect(page.getByText('so it was left out')).toBeVisible({ timeout: 30_000 });
  await app.captureScreenshots('check-in-without-location');
});

test('Check-in without a recipient', async ({ app }) => {
  await app.open({ path: '/check-in' });
  await app.captureScreenshots('check-in-recipient');
});

test('Check-in while loading', async ({ app }) => {
  await app.open({
    path: '/check-in?threadId=1',
    beforeRender: (phone) => phone.databaseFile.holdStatements(),
  });
  await app.captureScreenshots('check-in-loading');
});

for (const fontScale of [1, 2]) {
  test(`360 dp at font scale ${fontScale}`, async ({ app, page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await app.open({ fontScale });
    await openSampleThread(app);
    await app.runOnPhone(
      ({ documents }, fileName) =>
        documents.setNextDocument({
          fileName,
          contentType: 'application/pdf',
          bytes: new Uint8Array(9000),
        }),
      PDF_FILE.name,
    );
    await selectSource(page, 'File');
    await expect(page.getByText(PDF_FILE.name)).toBeVisible();
    await app.captureScreenshots(`attach-previews-narrow-${fontScale}x`);
    await clickButton(page, 'Attach');
    await app.captureScreenshots(`attach-sheet-narrow-${fontScale}x`);
    await clickButton(page, 'Check-in');
    await expect(getButton(page, 'Change')).toBeVisible();
    await app.captureScreenshots(`check-in-narrow-${fontScale}x`);
  });
}
