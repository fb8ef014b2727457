import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';

test('a new user reaches the imported inbox', async ({ app, page }) => {
  await app.open({ isOnboarded: false });

  await clickButton(page, 'Set as default SMS app');
  await clickButton(page, 'Open my messages');

  await expect(page.getByText('Call me when you land, beta')).toBeVisible();
});

test('the first step has no accessibility violation', async ({ app, page }) => {
  await app.open({ isOnboarded: false });

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the second step has no accessibility violation', async ({ app, page }) => {
  await app.open({ isOnboarded: false });

  await clickButton(page, 'Set as default SMS app');
  await page.getByText('Your messages are sorted').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
