import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { clickButton, getButton, longPressUntilVisible } from '../support/page-steps';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('a month from top to bottom', async ({ app, page }) => {
  await app.open({ path: '/spending', settings: { monthlyBudgetsMinor: { INR: 7_000_000 } } });
  await clickButton(page, 'Previous month');
  await expect(page.getByText('December 2026')).toBeVisible();
  await app.captureScreenshots('spending-content');

  await scrollToHeading(page, 'Categories');
  await app.captureScreenshots('spending-categories');
  await scrollToHeading(page, 'Accounts');
  await app.captureScreenshots('spending-accounts');
  await scrollToHeading(page, 'All transactions');
  await app.captureScreenshots('spending-transactions');

  await longPressUntilVisible(getButton(page, /Food · ICICI/).first(), page.getByLabel('Amount'));
  await page.getByLabel('Amount').fill('abc');
  await clickButton(page, 'Save');
  await app.captureScreenshots('transaction-editor-error');
  await page.getByLabel('Amount').fill('420');
  await app.captureScreenshots('transaction-editor-content');
  await clickButton(page, 'Back');
  await app.captureScreenshots('transaction-editor-discard');
});

test('merchants, dollars and the budget', async ({ app, page }) => {
  await app.open({ path: '/spending' });
  await page.getByRole('radio', { name: '$ USD' }).click();
  await app.captureScreenshots('spending-dollars');
  await clickButton(page, /Monthly budget/);
  await app.captureScreenshots('spending-budget-dialog');
  await clickButton(page, 'Cancel');

  await page.getByRole('radio', { name: '₹ INR' }).click();
  await clickButton(page, 'See all');
  await app.captureScreenshots('merchants-content');
  await clickButton(page, /Swiggy/);
  await app.captureScreenshots('merchant-content');
});

test('no bank messages', async ({ app }) => {
  await app.open({ path: '/spending', hasSampleInbox: false });
  await app.captureScreenshots('spending-empty');
  await app.openRoute('/spending/merchants');
  await app.captureScreenshots('merchants-empty');
});

test('loading', async ({ app }) => {
  await app.open({
    path: '/spending',
    beforeRender: (phone) => phone.databaseFile.holdStatements(),
  });
  await app.captureScreenshots('spending-loading');
});

test('error', async ({ app }) => {
  await app.open({
    path: '/spending',
    beforeRender: (phone) => phone.databaseFile.failStatements(/transactions/),
  });
  await app.captureScreenshots('spending-error');
});
