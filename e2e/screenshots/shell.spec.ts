import { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { clickButton, getButton } from '../support/page-steps';
import { SIMULATOR_VIEWPORT } from '../support/viewports';

test('unknown route', async ({ app, page }) => {
  await app.open({ path: '/missing', hasSampleInbox: false });

  await expect(page.getByText('Nothing here')).toBeVisible();
  await app.captureScreenshots('not-found-content');
});

test('recovery', async ({ app, page }) => {
  await app.open({
    hasSampleInbox: false,
    preparePhone: ({ databaseFile }) => databaseFile.failStatements(/PRAGMA/),
  });
  await app.captureScreenshots('recovery-content');

  await clickButton(page, 'Rebuild from the phone’s messages');
  await app.captureScreenshots('recovery-confirm');

  await clickButton(page, 'Rebuild');
  await expect(page.getByText('Rebuilding didn’t work')).toBeVisible();
  await app.captureScreenshots('recovery-error');

  await page.evaluate(() => window.preview.phone.databaseFile.holdStatements(/PRAGMA/));
  await clickButton(page, 'Try again');
  await app.captureScreenshots('recovery-loading');
});

// It does not use the `app` fixture, because React logs the error that the boundary catches.
test('an error in the root layout', async ({ page }) => {
  const app = new AppDriver(page);
  await app.open({
    hasSampleInbox: false,
    beforeRender: ({ telephony }) => {
      telephony.listSubscriptions = () => Promise.reject(new Error('DeadSystemException'));
    },
  });

  await app.captureScreenshots('failure-content');
});

test('simulator', async ({ app, page }) => {
  await page.setViewportSize(SIMULATOR_VIEWPORT);
  await app.open({ hasSimulator: true });

  await clickButton(page, 'Receive text');
  await expect(getButton(page, 'Mark read')).toBeVisible();
  await app.captureScreenshots('simulator-notification');
});
