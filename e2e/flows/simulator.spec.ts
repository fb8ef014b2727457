import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { chooseFile, clickButton } from '../support/page-steps';
import { SIMULATOR_VIEWPORT } from '../support/viewports';

test.use({ viewport: SIMULATOR_VIEWPORT });

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Simulator' });
}

async function receiveExample(page: Page, name: string) {
  await clickButton(getPanel(page), name);
  await clickButton(getPanel(page), 'Receive text');
}

test('a reply from a notification is sent', async ({ app, page }) => {
  await app.open({ hasSimulator: true, hasSampleInbox: false });
  await receiveExample(page, 'Friend');

  await getPanel(page).getByRole('textbox', { name: 'Reply' }).fill('See you');
  await clickButton(getPanel(page), 'Send');

  await expect
    .poll(() => app.runOnPhone(({ telephony }) => telephony.sentMessages))
    .toMatchObject([{ body: 'See you' }]);
});

test('the notification of a code copies it', async ({ app, page }) => {
  await app.open({ hasSimulator: true, hasSampleInbox: false });
  await receiveExample(page, 'Code');

  await clickButton(getPanel(page), /^Copy/);

  expect(await app.runOnPhone(({ clipboard }) => clipboard.getText())).toBe('915274');
});

test('the pop-up opens its thread', async ({ app, page }) => {
  await app.open({
    hasSimulator: true,
    hasSampleInbox: false,
    settings: { isPopupEnabled: true },
    preparePhone: ({ permissions }) => permissions.setStatus('overlay', 'granted'),
  });
  await clickButton(getPanel(page), /Leave the app/);
  await receiveExample(page, 'Friend');

  await clickButton(page.getByRole('dialog', { name: 'Pop-up' }), 'Open');

  await expect(page).toHaveURL(/\/thread\/\d+$/);
});

test('a JSON Lines file is imported', async ({ app, page }) => {
  await app.open({ hasSimulator: true });
  const line = JSON.stringify({ sender: '+919000010002', body: 'Loaded from a file' });
  await chooseFile(page, /Load a JSON Lines file/, {
    name: 'messages.jsonl',
    mimeType: 'text/plain',
    buffer: Buffer.from(line),
  });

  await expect(page.getByRole('main').getByText('Loaded from a file')).toBeVisible();
});

test('the status bar opens the panel in a narrow window', async ({ app, page }) => {
  await page.setViewportSize({ width: 412, height: 892 });
  await app.open({ hasSimulator: true, hasSampleInbox: false });

  await clickButton(page, 'Simulator');

  await expect(getPanel(page)).toBeVisible();
});
