import { openSampleThread, TEXT_IMAGE_PATH } from '../support/attachment-steps';
import { expect, test } from '../support/fixtures';
import { chooseFile, clickButton, getButton } from '../support/page-steps';
import { getComposer } from '../support/thread-steps';

const RECOGNITION_TIMEOUT_MS = 60_000;

test.slow();

test.beforeEach(async ({ app }) => {
  await app.open();
  await openSampleThread(app);
});

test('check 11: scans a real image into the composer while offline', async ({ context, page }) => {
  // The first scan loads the recognizer from the development server.
  await clickButton(page, 'Scan text');
  await clickButton(page, 'Take a photo');
  await clickButton(page, 'Take photo');
  await expect(page.getByLabel('Scanned text')).toHaveValue(/Summit trail/, {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await context.setOffline(true);

  await clickButton(page, 'Scan again');
  await chooseFile(page, 'Choose an image', TEXT_IMAGE_PATH);
  await getButton(page, 'Insert').click({ timeout: RECOGNITION_TIMEOUT_MS });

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

  await expect(page.getByLabel('Scanned text')).toHaveValue('Open today', {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
});
