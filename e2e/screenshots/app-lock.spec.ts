import { enableAppLock, enterPin, lockApp, PIN } from '../support/app-lock-steps';
import { test } from '../support/fixtures';

const WRONG_PIN = '1111';

test('PIN set-up', async ({ app, page }) => {
  await app.open({ path: '/settings/set-pin', hasSampleInbox: false });
  await app.captureScreenshots('lock-choose-empty');

  await enterPin(page, PIN);
  await app.captureScreenshots('lock-choose');

  await page.getByRole('button', { name: 'Continue' }).click();
  await app.captureScreenshots('lock-confirm');

  await enterPin(page, WRONG_PIN);
  await app.captureScreenshots('lock-mismatch');
});

test('lock screen', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await enableAppLock(page);
  await page.getByRole('switch', { name: 'Use fingerprint or face' }).click();
  await app.runOnPhone(({ biometrics }) => biometrics.answerPrompt(true));
  await page.getByRole('button', { name: /About/ }).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-lock-on');

  await page.getByRole('button', { name: 'Change PIN' }).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.captureScreenshots('lock-change');

  await app.openRoute('/settings/remove-pin');
  await app.captureScreenshots('lock-remove');

  await lockApp(app);
  await enterPin(page, '11');
  await app.captureScreenshots('lock-content');

  await page.getByRole('button', { name: '1', exact: true }).dblclick();
  await app.captureScreenshots('lock-wrong-pin');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, WRONG_PIN);
  }
  await app.captureScreenshots('lock-lockout');

  await page.getByRole('button', { name: 'Forgot your PIN?' }).click();
  await app.captureScreenshots('lock-forgot-pin');
});

test('lock screen with large text', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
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
  await page.getByRole('button', { name: /About/ }).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-lock-no-biometrics');

  await page.getByRole('button', { name: 'Change PIN' }).click();
  await app.captureScreenshots('lock-change-small');
});
