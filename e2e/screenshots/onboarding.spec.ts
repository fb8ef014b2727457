import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

function acceptRole(page: Page) {
  return clickButton(page, 'Set as default SMS app');
}

test('both steps', async ({ app, page }) => {
  await app.open({ isOnboarded: false });
  await app.captureScreenshots('onboarding-welcome');

  await acceptRole(page);
  await expect(page.getByText('Your messages are sorted')).toBeVisible();
  await app.captureScreenshots('onboarding-imported');
});

test('import in progress on a Xiaomi phone', async ({ app, page }) => {
  await app.open({
    isOnboarded: false,
    preparePhone: ({ deviceInfo, messageStore }) => {
      deviceInfo.manufacturer = 'Xiaomi';
      const { listMessages, listRanges } = messageStore;
      const pendingRange = {
        rangeKey: 'pending',
        checksum: '',
        messageCount: 500,
        newestDateMs: 1,
      };
      messageStore.listRanges = async (...sizes) => [...(await listRanges(...sizes)), pendingRange];
      messageStore.listMessages = (rangeKey) =>
        rangeKey === 'pending' ? new Promise(() => {}) : listMessages(rangeKey);
    },
  });

  await acceptRole(page);
  await expect(page.getByText(/[1-9]\d+ of \d+\. No need to wait/)).toBeVisible();
  await app.captureScreenshots('onboarding-importing');
});

test('a phone without messages', async ({ app, page }) => {
  await app.open({ isOnboarded: false, hasSampleInbox: false });

  await acceptRole(page);
  await app.captureScreenshots('onboarding-empty');
});

test('failed import', async ({ app, page }) => {
  await app.open({
    isOnboarded: false,
    beforeRender: (phone) => phone.databaseFile.failStatements(/insert.*messages/is),
  });

  await acceptRole(page);
  await expect(page.getByText('Couldn’t finish sorting')).toBeVisible();
  await app.captureScreenshots('onboarding-error');
});

test('role declined', async ({ app, page }) => {
  await app.open({ isOnboarded: false });

  await clickButton(page, 'Not now');
  await app.captureScreenshots('onboarding-permission-refused');
});

test('200% text on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ isOnboarded: false, fontScale: 2 });

  await clickButton(page, 'Not now');
  await app.captureScreenshots('onboarding-setup-large-text');
});
