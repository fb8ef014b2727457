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
});

test('simulator', async ({ app, page }) => {
  await page.setViewportSize(SIMULATOR_VIEWPORT);
  await app.open({ hasSimulator: true });

  await clickButton(page, 'Receive text');
  await expect(getButton(page, 'Mark read')).toBeVisible();
  await app.captureScreenshots('simulator-notification');
});
