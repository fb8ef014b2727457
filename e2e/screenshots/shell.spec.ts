import { expect, test } from '../support/fixtures';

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

  await page.getByRole('button', { name: 'Rebuild from the phone’s messages' }).click();
  await app.captureScreenshots('recovery-confirm');

  await page.getByRole('button', { name: 'Rebuild', exact: true }).click();
  await expect(page.getByText('Rebuilding didn’t work')).toBeVisible();
  await app.captureScreenshots('recovery-error');
});

test('simulator', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 940 });
  await app.open({ hasSimulator: true });

  await page.getByRole('button', { name: 'Receive text' }).click();
  await expect(page.getByRole('button', { name: 'Mark read' })).toBeVisible();
  await app.captureScreenshots('simulator-notification');
});
