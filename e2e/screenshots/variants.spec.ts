import { test } from '../support/fixtures';
import { openRowSheet } from '../support/inbox-steps';
import { visitMainScreens } from '../support/visit-main-screens';

const VARIANTS = {
  narrow: {},
  'double-text': { fontScale: 2 },
  german: { settings: { language: 'de' } },
  tamil: { settings: { language: 'ta' } },
  hindi: { settings: { language: 'hi' } },
  arabic: { settings: { language: 'ar' } },
};

const SETTINGS_PATHS = {
  backup: '/backup',
  'settings-permissions': '/settings/permissions',
  'lock-choose': '/settings/set-pin',
};

test.use({ viewport: { width: 360, height: 780 } });

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test(`the main screens at 360 dp: ${variantName}`, async ({ app, page }) => {
    test.slow();
    await app.open(options);

    for await (const screenName of visitMainScreens(app, page)) {
      await app.captureScreenshots(`${screenName}-${variantName}`);
    }
  });

  test(`a sheet, a dialog and settings at 360 dp: ${variantName}`, async ({ app, page }) => {
    await app.open(options);
    await openRowSheet(page, 'Mum');
    await app.captureScreenshots(`inbox-sheet-${variantName}`);
    await page.getByRole('dialog').getByRole('button').nth(-2).click();
    await app.captureScreenshots(`block-person-${variantName}`);
    await page.keyboard.press('Escape');

    for (const [screenName, path] of Object.entries(SETTINGS_PATHS)) {
      await app.openRoute(path);
      await app.captureScreenshots(`${screenName}-${variantName}`);
    }
  });

  test(`onboarding at 360 dp: ${variantName}`, async ({ app, page }) => {
    await app.open({ ...options, isOnboarded: false });
    await app.captureScreenshots(`onboarding-welcome-${variantName}`);

    await page.getByRole('button').first().click();
    await page.locator('[role=progressbar][aria-valuenow="100"]').waitFor();
    await app.captureScreenshots(`onboarding-imported-${variantName}`);
  });
}
