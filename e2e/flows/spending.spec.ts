import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { clickButton, getButton, longPressUntilVisible } from '../support/page-steps';

const DEBIT_BODY = 'Your A/c debited INR 1,250.00 at FreshMart';

async function openSpendingWithDebit(app: AppDriver, page: Page) {
  await app.open({ hasSampleInbox: false });
  await app.runOnPhone(
    (phone, body) => phone.receiveSms({ address: 'VM-HDFCBK', body }),
    DEBIT_BODY,
  );
  await page.getByRole('tab', { name: /Transactions/ }).click();
  await clickButton(page, /Spent in January/);
  await page.getByRole('heading', { name: 'All transactions' }).scrollIntoViewIfNeeded();
  return getButton(page, /FreshMart.*HDFC/);
}

test('a transaction opens its source message', async ({ app, page }) => {
  const row = await openSpendingWithDebit(app, page);

  await row.click();

  await expect(page.getByText(DEBIT_BODY)).toBeVisible();
});

test('a corrected amount changes the totals', async ({ app, page }) => {
  const row = await openSpendingWithDebit(app, page);

  await longPressUntilVisible(row, page.getByLabel('Amount'));
  await page.getByLabel('Amount').fill('990');
  await clickButton(page, 'Save');

  await expect(page.getByText('−₹990.00')).toBeVisible();
});

test('a budget shows what is left', async ({ app, page }) => {
  await openSpendingWithDebit(app, page);

  await clickButton(page, /Set a budget/);
  await page.getByLabel('Amount').fill('5,000');
  await clickButton(page, 'Save');

  await expect(page.getByText('₹3,750 left of ₹5,000')).toBeVisible();
});

test('a drag across the daily chart selects the day under the pointer', async ({ app, page }) => {
  await app.open({ path: '/spending' });
  const chart = page.getByRole('slider');

  await chart.dragTo(chart, { sourcePosition: { x: 4, y: 60 }, steps: 10 });

  await expect(page.getByText('Spent on Jan 16')).toBeVisible();
});

test("a second tap on a day shows the month's total again", async ({ app, page }) => {
  await app.open({ path: '/spending' });
  await page.getByRole('slider').click();
  await page.getByText('Spent on Jan 16').waitFor();

  await page.getByRole('slider').click();

  await expect(page.getByText('Spent on Jan 16')).toBeHidden();
});
