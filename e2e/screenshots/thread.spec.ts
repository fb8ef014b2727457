import { expect, test } from '../support/fixtures';
import { clickButton, clickMenuItem, getButton } from '../support/page-steps';
import { scrollUntilVisible } from '../support/scroll-until-visible';
import {
  getBubble,
  getComposer,
  openMessageSheet,
  openThreadAt,
  openThreadWith,
} from '../support/thread-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

const ANANYA_BODY = 'I booked the terrace';

test('composing', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, ANANYA_BODY);
  for (const body of ['Perfect', 'I’ll bring the cake']) {
    await getComposer(page).fill(body);
    await clickButton(page, 'Send');
  }
  await getComposer(page).fill('See you there');
  await expect(page.getByText(/9:4\d AM · Delivered/)).toBeVisible();
  await app.captureScreenshots('thread-conversation');

  await getComposer(page).fill(
    'Take the second left after the temple, then look for a blue gate. '.repeat(3),
  );
  await expect(page.getByText('2 texts')).toBeVisible();
  await app.captureScreenshots('thread-long-draft');
  await getComposer(page).fill('Far too long. '.repeat(200));
  await app.captureScreenshots('thread-too-long');

  await getComposer(page).fill('On my way');
  await clickButton(page, /Change SIM/);
  await app.captureScreenshots('thread-sim-picker');
  await clickButton(page, 'Cancel');

  await app.runOnPhone(({ appActivity, telephony: { network } }) => {
    network.sims = network.sims.slice(0, 1);
    appActivity.setActive(true);
  });
  await expect(getButton(page, /SIM removed/)).toBeVisible();
  await clickButton(page, 'Send');
  await app.captureScreenshots('thread-sim-removed');
  await clickButton(page, 'Cancel');

  await app.runOnPhone(({ appActivity, smsRole }) => {
    smsRole.setHeld(false);
    appActivity.setActive(true);
  });
  await app.captureScreenshots('thread-read-only');
});

test('kinds of thread', async ({ app, page }) => {
  await app.open();
  await app.runOnPhone(async ({ receiveSms }) => {
    await receiveSms({
      address: '+14155550177',
      body: 'Here is the corner I have in mind for it https://example.com/shelf',
    });
  });
  const bodiesByName = {
    group: 'four seats free',
    failed: 'bring the shuttles',
    bank: 'at FreshMart',
    spam: 'redelivery fee',
    unknown: 'example.com/shelf',
  };
  for (const [name, body] of Object.entries(bodiesByName)) {
    await openThreadWith(app, body);
    await expect(getBubble(page, body).last()).toBeVisible();
    await app.captureScreenshots(`thread-${name}`);
  }
  await page.getByRole('link', { name: 'example.com/shelf' }).click();
  await app.captureScreenshots('thread-link-confirmation');
  await clickButton(page, 'Cancel');

  await getComposer(page).fill('It is, come by any time');
  await clickButton(page, 'Send');
  await expect(getBubble(page, 'come by')).toBeVisible();
  await app.runOnPhone(async ({ receiveSms }) => {
    await receiveSms({ address: '+14155550177', body: 'Loved “It is, come by any time”' });
    await receiveSms({
      address: '+14155550177',
      body: 'Chase: your account is locked. Verify now at http://chase-secure.example/login',
    });
  });
  await expect(getBubble(page, 'Chase')).toBeVisible();
  await app.captureScreenshots('thread-scam-message');
});

test('menus and sheets', async ({ app, page }) => {
  await app.open();
  await openThreadAt(app, 'Popcorn');
  await app.captureScreenshots('thread-highlight');
  await clickButton(page, 'More options');
  await app.captureScreenshots('thread-menu');
  await page.getByRole('menuitem', { name: 'Mute' }).click();

  await openMessageSheet(page, ANANYA_BODY);
  await app.captureScreenshots('thread-message-sheet');
  await clickButton(page, 'Copy part');
  await app.captureScreenshots('thread-copy-part');
  await clickButton(page, 'Done');
  await openMessageSheet(page, ANANYA_BODY);
  await clickButton(page, 'Delete');
  await app.captureScreenshots('thread-delete-message');
  await clickButton(page, 'Cancel');

  await openThreadWith(app, 'redelivery fee');
  await openMessageSheet(page, 'redelivery fee');
  await clickButton(page, 'Details');
  await app.captureScreenshots('thread-message-details');
});

test('moving and blocking', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'redelivery fee');
  await clickMenuItem(page, 'Move to');
  await app.captureScreenshots('thread-move-sheet');
  await page.keyboard.press('Escape');

  await clickButton(page, 'Block and report');
  await page.getByRole('checkbox', { name: 'Report spam' }).click();
  await clickButton(page, 'Block');
  await getButton(page, 'Unblock').waitFor();
  await app.captureScreenshots('thread-blocked');
});

test('sending, and reading older messages', async ({ app, page }) => {
  await app.open({
    preparePhone: ({ telephony }) => {
      telephony.network.isReportingResults = false;
    },
  });
  await openThreadWith(app, ANANYA_BODY);
  await getComposer(page).fill('On my way');
  await clickButton(page, 'Send');
  await app.captureScreenshots('thread-sending');
  await openMessageSheet(page, 'On my way');
  await clickButton(page, 'Details');
  await app.captureScreenshots('thread-outgoing-details');
  await page.keyboard.press('Escape');

  await openThreadWith(app, 'debited INR 1,250.00');
  await getBubble(page, 'debited INR 1,250.00').hover();
  await scrollUntilVisible(getButton(page, 'Jump to latest'), -600);
  await app.captureScreenshots('thread-scrolled');
});

test('missing, failing and loading', async ({ app, page }) => {
  await app.open();
  await app.openRoute('/thread/999999');
  await app.captureScreenshots('thread-missing');

  await app.runOnPhone(({ databaseFile }) => databaseFile.failStatements(/messages\.\*/));
  await openThreadWith(app, ANANYA_BODY);
  await getButton(page, 'Try again').waitFor();
  await app.captureScreenshots('thread-error');

  await app.runOnPhone(({ databaseFile }) => databaseFile.holdStatements());
  await app.openRoute('/thread/1');
  await app.captureScreenshots('thread-loading');
});

test('200% text on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ fontScale: 2 });
  await openThreadWith(app, 'bring the shuttles');
  await app.captureScreenshots('thread-failed-large-text');
  await openThreadWith(app, 'pottery class');
  await app.captureScreenshots('thread-unknown-large-text');
  await openThreadWith(app, 'redelivery fee');
  await expect(page.getByText('Links are turned off')).toBeInViewport();
  await app.captureScreenshots('thread-spam-large-text');
  await clickButton(page, 'Details');
  await app.captureScreenshots('thread-spam-reasons-large-text');
});

test('an English message and a phone number in Urdu', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ settings: { language: 'ur' } });
  await openThreadWith(app, 'redelivery fee');
  await app.captureScreenshots('thread-spam-urdu');
  await clickButton(page, 'بلاک اور رپورٹ کریں');
  await app.captureScreenshots('block-scam-urdu');
});
