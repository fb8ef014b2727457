import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** react-native-web's notices about props that React Native Paper passes. A phone has none. */
const LIBRARY_WARNING_PATTERN =
  /^(props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|Animated: `useNativeDriver` is not supported)/;

/** A test that uses `app` fails on any console error, console warning or uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !LIBRARY_WARNING_PATTERN.test(message.text())) {
        problems.push(message.text());
      }
    });

    await runTest(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
