import { expect, test } from '../support/fixtures';
import { dragRow, openRowSheet, runSheetCommand, selectTab } from '../support/inbox-steps';
import { clickButton } from '../support/page-steps';

const TAB_NAMES = ['People', 'Transactions', 'Promotions', 'Spam', 'Unknown'];

test('every tab', async ({ app, page }) => {
  await app.open();
  for (const name of TAB_NAMES) {
    await selectTab(page, name);
    await app.captureScreenshots(`inbox-${name.toLowerCase()}`);
  }
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await app.captureScreenshots('inbox-filter-empty');
});

test('every empty tab in read-only mode', async ({ app, page }) => {
  await app.open({ hasSampleInbox: false, preparePhone: (phone) => phone.smsRole.setHeld(false) });
  for (const name of TAB_NAMES) {
    await selectTab(page, name);
    await app.captureScreenshots(`inbox-${name.toLowerCase()}-empty`);
  }
});

test('sheet, selection and menu', async ({ app, page }) => {
  await app.open();
  await openRowSheet(page, 'Daniel Ortiz');
  await app.captureScreenshots('inbox-sheet');

  await clickButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Ananya Rao' }).click();
  await app.captureScreenshots('inbox-selection');
  await clickButton(page, 'More options');
  await app.captureScreenshots('inbox-selection-menu');
  await page.keyboard.press('Escape');

  await clickButton(page, 'Archive');
  await clickButton(page, 'More options');
  await app.captureScreenshots('inbox-menu');
});

for (const [commandName, distance] of Object.entries({ archive: 160, delete: -160 })) {
  test(`swipe to ${commandName}`, async ({ app, page }) => {
    await app.open();
    await dragRow(page, 'Ananya Rao', distance);
    await app.captureScreenshots(`inbox-swipe-${commandName}`);
  });
}

test('confirmations', async ({ app, page }) => {
  await app.open();
  const confirmations = [
    ['Transactions', 'HDFC Bank', 'Delete', 'inbox-delete'],
    ['Promotions', 'HDFC Bank', 'Move to Spam', 'inbox-move'],
    ['Promotions', 'HDFC Bank', 'Block and report spam', 'block-bank'],
    ['Spam', '+1 (202) 555-0147', 'Block and report spam', 'block-scam'],
    ['People', 'Daniel Ortiz', 'Block and report spam', 'block-person'],
  ] as const;
  for (const [tabName, title, commandName, screenshotName] of confirmations) {
    await selectTab(page, tabName);
    await runSheetCommand(page, title, commandName);
    await app.captureScreenshots(screenshotName);
    await clickButton(page, 'Cancel');
  }
});

test('a moved thread', async ({ app, page }) => {
  await app.open();
  await runSheetCommand(page, 'Mum', 'Move to Promotions');
  await app.captureScreenshots('inbox-moved');
});

test('delete in read-only mode', async ({ app, page }) => {
  await app.open({ preparePhone: (phone) => phone.smsRole.setHeld(false) });
  await runSheetCommand(page, 'Mum', 'Delete');
  await app.captureScreenshots('inbox-delete-read-only');
});

test('SMS permission refused', async ({ app }) => {
  await app.open({
    hasSampleInbox: false,
    preparePhone: (phone) => {
      phone.smsRole.setHeld(false);
      phone.permissions.setStatus('sms', 'denied');
    },
  });
  await app.captureScreenshots('inbox-sms-refused');
});

test('contacts permission refused', async ({ app }) => {
  await app.open({ preparePhone: (phone) => phone.permissions.setStatus('contacts', 'denied') });
  await app.captureScreenshots('inbox-contacts-refused');
});

test('import in progress', async ({ app, page }) => {
  await app.open({
    beforeRender: ({ messageStore }) => {
      messageStore.listRanges = async () => [
        { rangeKey: 'imported', checksum: '', messageCount: 18_400, newestDateMs: 2 },
        { rangeKey: 'pending', checksum: '', messageCount: 31_600, newestDateMs: 1 },
      ];
      messageStore.listMessages = async (rangeKey) =>
        rangeKey === 'imported' ? [] : new Promise(() => {});
    },
  });
  await expect(page.getByText('18,400 of 50,000')).toBeVisible();
  await app.captureScreenshots('inbox-importing');
});

test('failed import', async ({ app, page }) => {
  await app.open({
    beforeRender: ({ messageStore }) => {
      messageStore.listRanges = () => Promise.reject(new Error('Provider failure'));
    },
  });
  await expect(page.getByText('Some messages aren’t here yet')).toBeVisible();
  await app.captureScreenshots('inbox-import-failed');
});
