import type { Page } from '@playwright/test';

/** Waits until the page has rendered its pending updates. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });
}
