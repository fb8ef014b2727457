import { expect, test } from '../support/fixtures';

test('unknown route', async ({ app, page }) => {
  await app.open({ path: '/missing', hasSampleInbox: false });

  await expect(page.getByText('Nothing here')).toBeVisible();
  await app.captureScreenshots('not-found-content');
});

test('failure at start', async ({ app, page }) => {
  await app.open({
    hasSampleInbox: false,
    beforeRender: ({ databaseFile }) => databaseFile.failStatements(/settings/),
  });

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await app.captureScreenshots('start-error');
});

test('simulator', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 940 });
  await app.open({ hasSimulator: true });

  await page.getByRole('button', { name: 'Receive text' }).click();
  await expect(page.getByRole('button', { name: 'Mark read' })).toBeVisible();
  await app.captureScreenshots('simulator-notification');
});
