import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';

test('a hit opens its thread at the message', async ({ app, page }) => {
  await app.open();

  await clickButton(page, 'Search');
  await page.getByLabel('Search messages').fill('seat 14a');
  await clickButton(page, /Mum/);

  await expect(page.getByRole('heading', { name: 'Mum' })).toBeVisible();
  await expect(page.getByText(/seat 14A/).last()).toBeInViewport();
});
