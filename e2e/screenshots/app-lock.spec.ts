import { enableAppLock, enterPin, lockApp, PIN } from '../support/app-lock-steps';
import { test } from '../support/fixtures';
import { clickButton, getButton } from '../support/page-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

const WRONG_PIN = '1111';

test('PIN set-up', async ({ app, page }) => {
  await app.open({ path: '/settings/set-pin', hasSampleInbox: false });
  await app.captureScreenshots('lock-choose-empty');

  await enterPin(page, PIN);
  await app.captureScreenshots('lock-choose');

  await clickButton(page, 'Continue');
  await app.captureScreenshots('lock-confirm');

  await enterPin(page, WRONG_PIN);
  await app.captureScreenshots('lock-mismatch');
});

test('lock screen', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await enableAppLock(page);
  await page.getByRole('switch', { name: 'Use fingerprint or face' }).click();
  await app.runOnPhone(({ biometrics }) => biometrics.answerPrompt(true));
  await getButton(page, /About/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-lock-on');

  await clickButton(page, 'Change PIN');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.captureScreenshots('lock-change');

  await app.openRoute('/settings/remove-pin');
  await app.captureScreenshots('lock-remove');

  await lockApp(app);
  await enterPin(page, '11');
  await app.captureScreenshots('lock-content');

  await getButton(page, '1').dblclick();
  await app.captureScreenshots('lock-wrong-pin');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, WRONG_PIN);
  }
  await app.captureScreenshots('lock-lockout');

  await clickButton(page, 'Forgot your PIN?');
  await app.captureScreenshots('lock-forgot-pin');
});

test('lock screen with large text', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({ path: '/settings', hasSampleInbox: false, fontScale: 2 });
  await enableAppLock(page);
  await lockApp(app);
  await app.captureScreenshots('lock-large-text');
});

test('a small phone without a fingerprint', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({
    path: '/settings',
    hasSampleInbox: false,
    preparePhone: ({ biometrics }) => Object.assign(biometrics.sensor, { isEnrolled: false }),
  });
  await enableAppLock(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await getButton(page, /About/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-lock-no-biometrics');

  await clickButton(page, 'Change PIN');
  await app.captureScreenshots('lock-change-small');
});
