import { enableAppLock, enterPin, lockApp, PIN } from '../support/app-lock-steps';
import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { clickButton, getButton, waitForHeading } from '../support/page-steps';
import { SIMULATOR_VIEWPORT } from '../support/viewports';

test('the PIN returns to the dialog that was open before the lock', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await enableAppLock(page);
  await clickButton(page, /Theme/);
  await lockApp(app);
  await expect(page.getByRole('dialog')).toBeHidden();

  await enterPin(page, PIN);

  await expect(page.getByRole('dialog', { name: 'Theme' })).toBeVisible();
});

test('the lock screen has no accessibility violation', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await enableAppLock(page);

  await lockApp(app);
  await page.getByText('Your messages are locked').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the settings screens have no accessibility violation', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  expect(await listAccessibilityViolations(page)).toEqual([]);

  for (const title of ['Language', 'Notifications and sounds', 'Permissions', 'About']) {
    await clickButton(page, new RegExp(`^${title}`));
    await waitForHeading(page, title);
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await clickButton(page, 'Back');
  }
});

test.describe('with the simulator', () => {
  test.use({ viewport: SIMULATOR_VIEWPORT });

  test('a fingerprint unlocks the app', async ({ app, page }) => {
    const sensor = getButton(page, 'Fingerprint sensor');
    await app.open({ path: '/settings', hasSampleInbox: false, hasSimulator: true });
    await enableAppLock(page);
    await page.getByRole('switch', { name: 'Use fingerprint or face' }).click();
    await sensor.click();
    await expect(sensor).toBeHidden();
    await lockApp(app);

    await sensor.click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('a loaded ad moves no row', async ({ app, page }) => {
    await app.open({ hasSimulator: true });
    const row = getButton(page.getByRole('main'), /Ananya Rao/);
    await row.hover(); // Waits until the position of `row` is stable.
    const expectedBox = await row.boundingBox();

    await page.getByRole('switch', { name: /Serve ads/ }).click();
    await page.getByRole('group', { name: 'Advertisement' }).waitFor();

    expect(await row.boundingBox()).toEqual(expectedBox);
  });
});
