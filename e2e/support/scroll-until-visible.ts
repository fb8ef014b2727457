import { expect, type Locator } from '@playwright/test';

import { waitUntilIdle } from './wait-until-idle';

/** Turns the wheel at the pointer's position until `target` is in the viewport. */
export async function scrollUntilVisible(target: Locator, stepPixels: number) {
  const page = target.page();
  await expect(async () => {
    await page.mouse.wheel(0, stepPixels);
    // On a busy machine the list renders late, and the next step would scroll past `target`.
    await waitUntilIdle(page);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [0] });
  await target.scrollIntoViewIfNeeded();
  await expect(target).toBeInViewport();
}
