import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/page-steps';
import { scrollUntilVisible } from '../support/scroll-until-visible';
import {
  getBubble,
  getComposer,
  openMessageSheet,
  openThreadAt,
  openThreadWith,
} from '../support/thread-steps';
import { waitUntilIdle } from '../support/wait-until-idle';

/** LegendList holds its initial position for two seconds, which masks a scrolling fault. */
const INITIAL_SCROLL_DURATION_MS = 2500;

/** Opens an inbox with one thread, of the messages "Note 0." to "Note 1999.". */
function openLongHistory(app: AppDriver) {
  return app.open({
    hasSampleInbox: false,
    preparePhone: async ({ clock, receiveSms, smsRole }) => {
      smsRole.setHeld(false);
      for (let index = 0; index < 2000; index++) {
        clock.advanceTime(600_000);
        await receiveSms({
          address: '+14155550123',
          body: `Note ${index}.${' And so on'.repeat(index % 7)}`,
        });
      }
      smsRole.setHeld(true);
    },
  });
}

async function scrollToBubble(page: Page, bodyPart: string, stepPixels: number) {
  await page.mouse.move(200, 500);
  await scrollUntilVisible(getBubble(page, bodyPart), stepPixels);
}

test('a reply appears as delivered', async ({ app, page }) => {
  await app.open();
  await clickButton(page, /Ananya Rao/);

  await getComposer(page).fill('See you there');
  await clickButton(page, 'Send');

  await expect(getBubble(page, 'See you there')).toBeInViewport();
  await expect(page.getByText(/9:4\d AM · Delivered/)).toBeVisible();
});

test('a reply to a recent message is fully visible in a short thread', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'pottery class');
  await app.runOnPhone(({ receiveSms }) => receiveSms({ address: '+14155550177', body: 'Hello?' }));
  await getBubble(page, 'Hello?').waitFor();
  await page.waitForTimeout(INITIAL_SCROLL_DURATION_MS);

  await getComposer(page).fill('Come by any time');
  await clickButton(page, 'Send');
  await page.getByText(/· Delivered/).waitFor();
  await waitUntilIdle(page);

  await expect(getBubble(page, 'Come by any time')).toBeInViewport({ ratio: 1 });
});

test('a long thread opens at its end and follows new messages', async ({ app, page }) => {
  await openLongHistory(app);
  await openThreadWith(app, 'Note 0.');
  await expect(getBubble(page, 'Note 1999.')).toBeInViewport();

  await app.runOnPhone(({ receiveSms }) =>
    receiveSms({ address: '+14155550123', body: 'One more' }),
  );

  await expect(getBubble(page, 'One more')).toBeInViewport({ ratio: 1 });
});

test('a long thread stays at its end when a keyboard takes part of the window', async ({
  app,
  page,
}) => {
  await openLongHistory(app);
  await openThreadWith(app, 'Note 0.');
  await expect(getBubble(page, 'Note 1999.')).toBeInViewport();

  await page.setViewportSize({ width: 412, height: 560 });

  await expect(getBubble(page, 'Note 1999.')).toBeInViewport({ ratio: 1 });
});

test('a thread stays at its end when a long draft is replaced by a longer one', async ({
  app,
  page,
}) => {
  await openLongHistory(app);
  await openThreadWith(app, 'Note 0.');
  await getComposer(page).fill('A long draft. '.repeat(15));
  await page.getByText('2 texts').waitFor();
  await expect(getBubble(page, 'Note 1999.')).toBeInViewport({ ratio: 1 });

  await getComposer(page).fill('Far too long. '.repeat(200));
  await page.getByRole('alert').waitFor();

  await expect(getBubble(page, 'Note 1999.')).toBeInViewport({ ratio: 1 });
});

test('a thread opens at an old message and pages in both directions', async ({ app, page }) => {
  await openLongHistory(app);

  await openThreadAt(app, 'Note 500.');

  await expect(getBubble(page, 'Note 500.')).toBeInViewport();
  await scrollToBubble(page, 'Note 390.', -400);
  await scrollToBubble(page, 'Note 610.', 400);
});

test('"Jump to latest" leaves an old message for the newest', async ({ app, page }) => {
  await openLongHistory(app);
  await openThreadAt(app, 'Note 500.');

  await clickButton(page, 'Jump to latest');

  await expect(getBubble(page, 'Note 1999.')).toBeInViewport();
});

test('sending returns to the end after the newest page was dropped', async ({ app, page }) => {
  await openLongHistory(app);
  await openThreadWith(app, 'Note 0.');
  await scrollToBubble(page, 'Note 1660.', -500);

  await getComposer(page).fill('Found it');
  await clickButton(page, 'Send');

  await expect(getBubble(page, 'Found it')).toBeInViewport();
});

test('a toast does not cover a composer of several lines', async ({ app, page }) => {
  await app.open();
  await openThreadWith(app, 'I booked the terrace');
  await getComposer(page).fill('One\nTwo\nThree\nFour');
  await openMessageSheet(page, 'I booked the terrace');

  await clickButton(page, 'Copy');

  const toastBox = await page.getByRole('alert').boundingBox();
  const composerBox = await getComposer(page).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(composerBox.y);
});
