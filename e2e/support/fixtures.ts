import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Reanimated reports the `reducedMotion` option of playwright.config.ts. */
const EXPECTED_WARNING = 'Reduced motion setting is enabled';

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const loggedErrors: string[] = [];
    page.on('pageerror', (error) => loggedErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isErrorOrWarning = message.type() === 'error' || message.type() === 'warning';
      if (isErrorOrWarning && !message.text().includes(EXPECTED_WARNING)) {
        loggedErrors.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(loggedErrors).toEqual([]);
  },
});

export { expect };
