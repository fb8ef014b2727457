import { expect, test } from '../support/fixtures';
import { listAccessibilityViolations } from '../support/list-accessibility-violations';
import { listSmallControls } from '../support/list-small-controls';
import { visitMainScreens } from '../support/visit-main-screens';

const OTHER_PATHS = [
  '/archived',
  '/backup',
  '/backup/create',
  '/backup/daily',
  '/backup/import',
  '/backup/restore',
  '/backup/webdav',
  '/blocked',
  '/check-in',
  '/scheduled',
  '/settings/about',
  '/settings/groups',
  '/settings/language',
  '/settings/notifications',
  '/settings/permissions',
  '/settings/set-pin',
  '/spending',
  '/spending/merchants',
  '/starred',
  '/search',
  '/',
];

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

test.describe('at 200% text on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  test.slow();

  test('the main screens pass axe', async ({ app, page }) => {
    await app.open({ fontScale: 2 });

    for await (const screenName of visitMainScreens(app, page)) {
      expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
    }
  });

  test('the other screens pass axe with an empty inbox', async ({ app, page }) => {
    await app.open({ fontScale: 2, hasSampleInbox: false });

    for (const path of OTHER_PATHS) {
      await app.openRoute(path);
      expect.soft(await listAccessibilityViolations(page), path).toEqual([]);
    }
  });
});
