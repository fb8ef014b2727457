import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export async function clickMenuItem(page: Page, name: string) {
  await clickButton(page, 'More options');
  await page.getByRole('menuitem', { name }).click();
}

/** Holds the pointer until `result` appears. After a fixed delay, a busy page would see a tap. */
export async function longPressUntilVisible(target: Locator, result: Locator) {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await result.waitFor();
  await mouse.up();
}

/** Answers the file chooser that the button named `buttonName` opens. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file) {
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await pendingChooser).setFiles(file);
}

export function waitForHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name }).waitFor();
}
