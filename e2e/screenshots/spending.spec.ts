import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getRow, selectTab } from '../support/inbox-steps';
import { clickButton, getButton, longPressUntilVisible } from '../support/page-steps';
import { openMessageSheet, openThreadWith } from '../support/thread-steps';

const PATHS = {
  spending: '/spending',
  merchants: '/spending/merchants',
  merchant: '/spending/history?merchantKey=swiggy&messageId=1',
  'transaction-editor': '/spending/transaction/1',
};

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
  await app.captureScreenshots('transaction-editor-invalid');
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
  await clickButton(page, 'Save');
  await app.captureScreenshots('spending-budget-invalid');
  await clickButton(page, 'Cancel');

  await page.getByRole('radio', { name: '₹ INR' }).click();
  await clickButton(page, 'See all');
  await app.captureScreenshots('merchants-content');
  await clickButton(page, /Swiggy/);
  await app.captureScreenshots('merchant-content');
});

test('one day, the menu, an exceeded budget and a category', async ({ app, page }) => {
  await app.open({ path: '/spending', settings: { monthlyBudgetsMinor: { INR: 4_000_000 } } });
  await page.getByRole('slider').click({ position: { x: 4, y: 80 } });
  await app.captureScreenshots('spending-day');
  await clickButton(page, 'More options');
  await app.captureScreenshots('spending-menu');
  await page.getByRole('menuitem', { name: 'Monthly budget' }).click();
  await app.captureScreenshots('spending-budget-edit');
  await clickButton(page, 'Cancel');

  await scrollToHeading(page, 'Categories');
  await app.captureScreenshots('spending-over-budget');
  await clickButton(page, /^Groceries/);
  await app.captureScreenshots('category-content');
});

test('adding a transaction', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'PNR 4521870963');
  await openMessageSheet(page, 'PNR 4521870963');
  await clickButton(page, 'Add to Spending');
  await app.captureScreenshots('transaction-editor-new');
});

test('the month card while it loads, and when it fails', async ({ app, page }) => {
  await app.open();
  await selectTab(page, 'Transactions');
  await getRow(page, 'HDFC Bank').waitFor();
  await selectTab(page, 'People');
  // The rows are now cached. Selecting another currency leaves only the card to load.
  await app.openRoute('/spending');
  await page.getByRole('slider').waitFor();
  await app.runOnPhone(({ databaseFile }) => databaseFile.holdStatements());
  await page.getByRole('radio', { name: '$ USD' }).click();
  await clickButton(page, 'Back');
  await selectTab(page, 'Transactions');
  await app.captureScreenshots('inbox-month-card-loading');

  await app.runOnPhone(({ databaseFile }) => {
    databaseFile.clearFaults();
    databaseFile.failStatements(/messageId >=/);
  });
  await page.getByText('Your spending couldn’t be added up.').waitFor();
  await app.captureScreenshots('inbox-month-card-error');
});

for (const [state, beforeRender] of Object.entries({
  empty: undefined,
  loading: (phone) => phone.databaseFile.holdStatements(),
  error: (phone) => phone.databaseFile.failStatements(),
})) {
  test(`every screen: ${state}`, async ({ app }) => {
    await app.open({ hasSampleInbox: false, beforeRender });
    for (const [name, path] of Object.entries(PATHS)) {
      await app.openRoute(path);
      await app.captureScreenshots(`${name}-${state}`);
    }
  });
}
