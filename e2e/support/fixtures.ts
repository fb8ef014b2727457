import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const loggedErrors: string[] = [];
    page.on('pageerror', (error) => loggedErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        loggedErrors.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(loggedErrors).toEqual([]);
  },
});

export { expect };
