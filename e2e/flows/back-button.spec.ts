import { expect, test } from '../support/fixtures';
import { clickButton, waitForHeading } from '../support/page-steps';

test('Back closes a menu and stays on its screen', async ({ app, page }) => {
  await app.open({ path: '/thread/1' });
  await clickButton(page, 'More options');
  await page.getByRole('menu').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('menu')).toBeHidden();
  await expect(page).toHaveURL('/thread/1');
});

test('Back returns from a deep link to the inbox', async ({ app, page }) => {
  await app.open({ path: '/archived', hasSampleInbox: false });

  await page.keyboard.press('Escape');

  await expect(page).toHaveURL('/');
});

test('Back returns from another tab to People', async ({ app, page }) => {
  await app.open({ hasSampleInbox: false });
  await page.getByRole('tab', { name: 'Spam' }).click();
  await waitForHeading(page, 'Spam');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
});
