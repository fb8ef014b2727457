import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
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
