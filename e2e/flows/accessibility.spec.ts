import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { listSmallControls } from '../support/list-small-controls';
import { visitMainScreens } from '../support/visit-main-screens';

for (const theme of ['light', 'dark'] as const) {
  test(`the main screens pass axe in the ${theme} theme`, async ({ app, page }) => {
    test.slow();
    await app.open({ settings: { theme } });

    for await (const screenName of visitMainScreens(app, page)) {
      expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
    }
  });
}

test('every control of the main screens is at least 48 dp wide and high', async ({ app, page }) => {
  await app.open();

  for await (const screenName of visitMainScreens(app, page)) {
    expect.soft(await listSmallControls(page), screenName).toEqual([]);
  }
});
