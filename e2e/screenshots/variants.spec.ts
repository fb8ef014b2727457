import { test } from '../support/fixtures';
import { visitMainScreens } from '../support/visit-main-screens';

const VARIANTS = {
  narrow: {},
  'double-text': { fontScale: 2 },
  german: { settings: { language: 'de' } },
  tamil: { settings: { language: 'ta' } },
  hindi: { settings: { language: 'hi' } },
  arabic: { settings: { language: 'ar' } },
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

  test(`onboarding at 360 dp: ${variantName}`, async ({ app, page }) => {
    await app.open({ ...options, isOnboarded: false });
    await app.captureScreenshots(`onboarding-welcome-${variantName}`);

    await page.getByRole('button').first().click();
    await page.locator('[role=progressbar][aria-valuenow="100"]').waitFor();
    await app.captureScreenshots(`onboarding-imported-${variantName}`);
  });
}
