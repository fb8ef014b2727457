import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

export const PIN = '2580';

export async function enterPin(page: Page, pin: string) {
  await page.getByRole('img', { name: '0 digits entered' }).waitFor();
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

/** Starts and ends on the Settings screen. */
export async function enableAppLock(page: Page) {
  await page.getByRole('switch', { name: /App Lock/ }).click();
  await enterPin(page, PIN);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, PIN);
  await expect(page.getByRole('switch', { name: /App Lock/ })).toBeChecked();
}

export async function lockApp(app: AppDriver) {
  await app.runOnPhone(({ appActivity, clock }) => {
    appActivity.setActive(false);
    clock.advanceTime(31_000);
    appActivity.setActive(true);
  });
}
