import { expect, test } from '../support/fixtures';

test('a hit opens its thread at the message', async ({ app, page }) => {
  await app.open();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search messages').fill('seat 14a');
  await page.getByRole('button', { name: /Mum/ }).click();

  await expect(page.getByRole('heading', { name: 'Mum' })).toBeVisible();
  await expect(page.getByText(/seat 14A/).last()).toBeInViewport();
});
