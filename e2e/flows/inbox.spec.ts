import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { getRow, openRowSheet, runSheetCommand, selectTab, swipeRow } from '../support/inbox-steps';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { clickButton, clickMenuItem, getButton } from '../support/page-steps';
import { scrollUntilVisible } from '../support/scroll-until-visible';

/** Opens Unknown with 300 threads, from "Hello 299" at the top to "Hello 0". */
async function openLongList(app: AppDriver, page: Page) {
  await app.open({
    hasSampleInbox: false,
    preparePhone: async (phone) => {
      phone.smsRole.setHeld(false);
      for (let index = 0; index < 300; index++) {
        phone.clock.advanceTime(1000);
        await phone.receiveSms({ address: `+91${9800000000 + index}`, body: `Hello ${index}` });
      }
      phone.smsRole.setHeld(true);
    },
  });
  await selectTab(page, 'Unknown');
  await getRow(page, 'Hello 299').hover();
}

async function scrollToRow(page: Page, text: string, stepPixels = 400) {
  await scrollUntilVisible(page.getByText(text, { exact: true }), stepPixels);
}

test('a swipe to the right archives, and Undo restores', async ({ app, page }) => {
  await app.open();

  await swipeRow(page, 'Ananya Rao', 180);
  await expect(getRow(page, 'Ananya Rao')).toBeHidden();
  await clickButton(page, 'Undo');

  await expect(getRow(page, 'Ananya Rao')).toBeInViewport({ ratio: 1 });
});

test('a toast does not cover "New message"', async ({ app, page }) => {
  await app.open();

  await swipeRow(page, 'Ananya Rao', 180);

  const toastBox = await page.getByRole('alert').boundingBox();
  const getButtonBottom = () =>
    getButton(page, 'New message').evaluate((button) => button.getBoundingClientRect().bottom);
  await expect.poll(getButtonBottom).toBeLessThanOrEqual(toastBox.y);
});

test('a swipe to the left deletes after confirmation', async ({ app, page }) => {
  await app.open();

  await swipeRow(page, 'Ananya Rao', -180);
  await clickButton(page, 'Delete');

  await expect(getRow(page, 'Mum')).toBeVisible();
  await expect(getRow(page, 'Ananya Rao')).toBeHidden();
});

test('a short swipe returns the row', async ({ app, page }) => {
  await app.open();

  await swipeRow(page, 'Ananya Rao', 80);

  await expect(getRow(page, 'Ananya Rao')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL('/');
});

test('a sender who is blocked and reported is listed under Blocked', async ({ app, page }) => {
  await app.open();
  await selectTab(page, 'Spam');

  await runSheetCommand(page, '+1 (202) 555-0147', 'Block and report spam');
  await clickButton(page, 'Block and report');
  await clickMenuItem(page, 'Blocked');

  await expect(page.getByText('All messages · Reported Jan 22')).toBeVisible();
});

test('a tab keeps its scroll position on a later page', async ({ app, page }) => {
  await openLongList(app, page);
  await scrollToRow(page, 'Hello 100');
  const expectedBox = await getRow(page, 'Hello 100').boundingBox();

  await selectTab(page, 'People');
  await selectTab(page, 'Unknown');

  await expect.poll(() => getRow(page, 'Hello 100').boundingBox()).toEqual(expectedBox);
});

test('no row is skipped when a page is dropped or loaded again', async ({ app, page }) => {
  await openLongList(app, page);

  for (const index of range(150, 70, -10)) {
    await scrollToRow(page, `Hello ${index}`, 250);
  }
  for (const index of range(220, 300, 10)) {
    await scrollToRow(page, `Hello ${index}`, -250);
  }
});

test('a selection survives scrolling past the page limit and back', async ({ app, page }) => {
  await openLongList(app, page);
  await runSheetCommand(page, 'Hello 299', 'Select');

  await scrollToRow(page, 'Hello 80');
  await scrollToRow(page, 'Hello 299', -400);

  await expect(page.getByRole('checkbox', { name: 'Hello 299' })).toBeChecked();
});

test('Transactions keeps its scroll position below its header', async ({ app, page }) => {
  await app.open();
  await selectTab(page, 'Transactions');
  await getRow(page, 'HDFC Bank').hover();
  await page.mouse.wheel(0, 350);
  await expect(page.getByText('Due in 3 days')).not.toBeInViewport();
  const expectedBox = await getRow(page, 'HDFC Bank').boundingBox();

  await selectTab(page, 'People');
  await selectTab(page, 'Transactions');

  await expect.poll(() => getRow(page, 'HDFC Bank').boundingBox()).toEqual(expectedBox);
});

test('a new thread appears at the top of a long list', async ({ app, page }) => {
  await openLongList(app, page);

  await app.runOnPhone((phone) => phone.receiveSms({ address: '+919811111111', body: 'Hi' }));

  await expect(getRow(page, 'Hi')).toBeInViewport({ ratio: 1 });
});

test('a contact’s first message adds a row to People', async ({ app, page }) => {
  await app.open();
  await getRow(page, 'Emma Walsh').waitFor();

  await app.runOnPhone((phone) => phone.receiveSms({ address: '+919000010010', body: 'Hi' }));

  await expect(getRow(page, 'Vikram Joshi')).toBeInViewport();
});

test('the sheet of a thread has no accessibility violation', async ({ app, page }) => {
  await app.open();

  await openRowSheet(page, 'Mum');

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
