import { enableAppLock, enterPin, lockApp, PIN } from '../support/app-lock-steps';
import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';

test('the PIN returns to the dialog that was open before the lock', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await enableAppLock(page);
  await page.getByRole('button', { name: /Theme/ }).click();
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
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('heading', { name: title }).waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test.describe('with the simulator', () => {
  test.use({ viewport: { width: 1280, height: 940 } });

  test('a fingerprint unlocks the app', async ({ app, page }) => {
    const sensor = page.getByRole('button', { name: 'Fingerprint sensor' });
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
    const row = page.getByRole('main').getByRole('button', { name: /Ananya Rao/ });
    const expectedBox = await row.boundingBox();

    await page.getByRole('switch', { name: /Serve ads/ }).click();
    await page.getByRole('group', { name: 'Advertisement' }).waitFor();

    expect(await row.boundingBox()).toEqual(expectedBox);
  });
});
