import { expect, test } from '../support/fixtures';
import { runSheetCommand, selectTab } from '../support/inbox-steps';
import { clickButton, clickMenuItem } from '../support/page-steps';

const PATHS = { inbox: '/', archived: '/archived', starred: '/starred', blocked: '/blocked' };

async function openStarredMessages(app, page) {
  await app.openRoute('/starred');
  await page.getByRole('radio', { name: 'Messages' }).click();
}

test('loading', async ({ app, page }) => {
  await app.open({
    hasSampleInbox: false,
    beforeRender: (phone) => phone.databaseFile.holdStatements(/"isPinned" desc|blockedPhrases/),
  });
  for (const [name, path] of Object.entries(PATHS)) {
    await app.openRoute(path);
    await app.captureScreenshots(`${name}-loading`);
  }
  await openStarredMessages(app, page);
  await app.captureScreenshots('starred-messages-loading');
});

test('error', async ({ app, page }) => {
  await app.open({
    hasSampleInbox: false,
    beforeRender: (phone) => phone.databaseFile.failStatements(),
  });
  for (const [name, path] of Object.entries(PATHS)) {
    await app.openRoute(path);
    await app.captureScreenshots(`${name}-error`);
  }
  await openStarredMessages(app, page);
  await app.captureScreenshots('starred-messages-error');
});

test('empty', async ({ app, page }) => {
  await app.open({ hasSampleInbox: false, path: '/archived' });
  await app.captureScreenshots('archived-empty');

  await app.openRoute('/starred');
  await app.captureScreenshots('starred-threads-empty');
  await page.getByRole('radio', { name: 'Messages' }).click();
  await app.captureScreenshots('starred-messages-empty');

  await app.openRoute('/blocked');
  await app.captureScreenshots('blocked-senders-empty');
  await page.getByRole('radio', { name: 'Phrases' }).click();
  await app.captureScreenshots('blocked-phrases-empty');
});

test('archived', async ({ app, page }) => {
  await app.open();
  for (const title of ['Sofia Lind', 'Daniel Ortiz', 'Weekend trek']) {
    await runSheetCommand(page, title, 'Archive');
  }
  await clickMenuItem(page, 'Archived');
  await app.captureScreenshots('archived-content');
});

test('starred', async ({ app, page }) => {
  await app.open({
    path: '/starred',
    beforeRender: ({ database }) =>
      database
        .updateTable('messages')
        .set({ isStarred: 1 })
        .where('body', 'like', '%ticket%')
        .execute(),
  });
  await app.captureScreenshots('starred-threads');
  await page.getByRole('radio', { name: 'Messages' }).click();
  await app.captureScreenshots('starred-messages');
});

test('blocked', async ({ app, page }) => {
  await app.open();
  await selectTab(page, 'Spam');
  await runSheetCommand(page, '+1 (202) 555-0147', 'Block and report spam');
  await clickButton(page, 'Block and report');
  await selectTab(page, 'Promotions');
  await runSheetCommand(page, 'HDFC Bank', 'Block and report spam');
  await page.getByRole('checkbox', { name: 'Report spam' }).click();
  await clickButton(page, 'Block');
  await clickMenuItem(page, 'Blocked');
  await app.captureScreenshots('blocked-senders');

  await page.getByRole('radio', { name: 'Phrases' }).click();
  for (const phrase of ['instant loan', 'rummy', 'Rummy']) {
    await clickButton(page, 'Add phrase');
    await page.getByRole('textbox').fill(phrase);
    await clickButton(page, 'Block');
  }
  await expect(page.getByText('This phrase is already blocked.')).toBeVisible();
  await app.captureScreenshots('blocked-phrase-dialog');
  await clickButton(page, 'Cancel');
  await app.captureScreenshots('blocked-phrases');
});
