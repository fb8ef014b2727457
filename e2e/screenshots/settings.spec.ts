import { test } from '../support/fixtures';
import { clickButton, getButton, waitForHeading } from '../support/page-steps';
import { NARROW_VIEWPORT } from '../support/viewports';

test('settings', async ({ app, page }) => {
  await app.open({ path: '/settings', hasSampleInbox: false });
  await app.captureScreenshots('settings-content');

  await clickButton(page, /Theme/);
  await app.captureScreenshots('settings-theme');
  await clickButton(page, /Cancel/);

  await clickButton(page, /Default SIM/);
  await app.captureScreenshots('settings-default-sim');
  await clickButton(page, /Cancel/);

  for (const name of ['language', 'notifications', 'permissions', 'about']) {
    await app.openRoute(`/settings/${name}`);
    await waitForHeading(page, name);
    await app.captureScreenshots(`settings-${name}`);
  }
  await getButton(page, /Material Symbols/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-about-credits');
});

test('settings with refused permissions', async ({ app, page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await app.open({
    path: '/settings',
    hasSampleInbox: false,
    preparePhone: ({ permissions, smsRole }) => {
      smsRole.setHeld(false);
      permissions.setStatus('notifications', 'blocked');
      permissions.setStatus('phone', 'denied');
      permissions.setResponse('overlay', 'denied');
    },
  });
  for (const name of ['notifications', 'permissions']) {
    await app.openRoute(`/settings/${name}`);
    await app.captureScreenshots(`settings-${name}-refused`);
    await clickButton(page, /^Back$/);
  }

  await page.getByRole('switch', { name: /Pop-up/ }).click();
  await app.captureScreenshots('settings-refused');
});

test('ads', async ({ app, page }) => {
  await app.open({
    hasSimulator: true,
    preparePhone: ({ ads }) => Object.assign(ads.consent, { hasPrivacyOptions: true }),
  });
  await clickButton(page, /Simulator/);
  await page.getByRole('switch', { name: /Serve ads/ }).click();
  await page.getByRole('button').first().click();
  await app.captureScreenshots('inbox-ad');

  await app.openRoute('/settings');
  await getButton(page, /About/).scrollIntoViewIfNeeded();
  await app.captureScreenshots('settings-ad-privacy');
});
