import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Reanimated reports the `reducedMotion` option of playwright.config.ts. */
const EXPECTED_WARNING = 'Reduced motion setting is enabled';

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !message.text().includes(EXPECTED_WARNING)) {
        problems.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
