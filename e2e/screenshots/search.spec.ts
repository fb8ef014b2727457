import { expect, test } from '../support/fixtures';

test('every state', async ({ app, page }) => {
  await app.open({ path: '/search' });
  const field = page.getByLabel('Search messages');
  await app.captureScreenshots('search-prompt');

  await field.fill('ticket');
  await expect(page.getByText('5 messages')).toBeVisible();
  await app.captureScreenshots('search-content');
  await field.fill('kabir');
  await expect(page.getByText('Conversations')).toBeVisible();
  await app.captureScreenshots('search-names');
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await app.captureScreenshots('search-empty');

  await app.runOnPhone((phone) => phone.databaseFile.failStatements(/messageSearch/));
  await field.fill('dinner');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScreenshots('search-error');
  await field.clear();
  await app.runOnPhone((phone) => phone.databaseFile.holdStatements());
  await field.fill('ok');
  await app.captureScreenshots('search-loading');
});
