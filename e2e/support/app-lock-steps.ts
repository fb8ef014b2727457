import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { clickButton } from './page-steps';

export const PIN = '2580';

export async function enterPin(page: Page, pin: string) {
  await page.getByRole('img', { name: '0 digits entered' }).waitFor();
  for (const digit of pin) {
    await clickButton(page, digit);
  }
}

/** Starts and ends on the Settings screen. */
export async function enableAppLock(page: Page) {
  await page.getByRole('switch', { name: /App Lock/ }).click();
  await enterPin(page, PIN);
  await clickButton(page, 'Continue');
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
