import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

const EXPECTED_NOTICES = [
  // Reanimated reports the `reducedMotion` option of playwright.config.ts.
  'Reduced motion setting is enabled',
  // The date picker asks for the native animation driver, which only a phone has.
  '`useNativeDriver` is not supported',
];

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !EXPECTED_NOTICES.some((notice) => message.text().includes(notice))) {
        problems.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
