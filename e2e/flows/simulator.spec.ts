import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 940 } });

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Simulator' });
}

async function receiveExample(page: Page, name: string) {
  await getPanel(page).getByRole('button', { name, exact: true }).click();
  await getPanel(page).getByRole('button', { name: 'Receive text' }).click();
}

test('a reply from a notification is sent', async ({ app, page }) => {
  await app.open({ hasSimulator: true, hasSampleInbox: false });
  await receiveExample(page, 'Friend');

  await getPanel(page).getByRole('textbox', { name: 'Reply' }).fill('See you');
  await getPanel(page).getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(() => app.runOnPhone(({ telephony }) => telephony.sentMessages))
    .toMatchObject([{ body: 'See you' }]);
});

test('the notification of a code copies it', async ({ app, page }) => {
  await app.open({ hasSimulator: true, hasSampleInbox: false });
  await receiveExample(page, 'Code');

  await getPanel(page).getByRole('button', { name: /^Copy/ }).click();

  expect(await app.runOnPhone(({ clipboard }) => clipboard.getText())).toBe('915274');
});

test('the pop-up opens its thread', async ({ app, page }) => {
  await app.open({
    hasSimulator: true,
    hasSampleInbox: false,
    settings: { isPopupEnabled: true },
    preparePhone: ({ permissions }) => permissions.setStatus('overlay', 'granted'),
  });
  await getPanel(page).getByRole('button', { name: 'Leave the app' }).click();
  await receiveExample(page, 'Friend');

  await page.getByRole('dialog', { name: 'Pop-up' }).getByRole('button', { name: 'Open' }).click();

  await expect(page).toHaveURL(/\/thread\/\d+$/);
});

test('a JSON Lines file is imported', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const line = JSON.stringify({ sender: '+919000010002', body: 'Loaded from a file' });
  const fileChooser = page.waitForEvent('filechooser');

  await getPanel(page).getByRole('button', { name: 'Load a JSON Lines file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'messages.jsonl', mimeType: 'text/plain', buffer: Buffer.from(line) });

  await expect(page.getByRole('main').getByText('Loaded from a file')).toBeVisible();
});

test('the status bar opens the panel in a narrow window', async ({ app, page }) => {
  await page.setViewportSize({ width: 412, height: 892 });
  await app.open({ hasSimulator: true, hasSampleInbox: false });

  await page.getByRole('button', { name: 'Simulator' }).click();

  await expect(getPanel(page)).toBeVisible();
});
