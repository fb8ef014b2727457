import type { Page } from '@playwright/test';

import { clickButton, longPressUntilVisible } from './page-steps';

export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function openRowSheet(page: Page, title: string) {
  return longPressUntilVisible(getRow(page, title), page.getByRole('dialog'));
}

export async function runSheetCommand(page: Page, title: string, commandName: string) {
  await openRowSheet(page, title);
  await clickButton(page, commandName);
}

/** Leaves the pointer down. A positive `distance` drags to the right. */
export async function dragRow(page: Page, title: string, distance: number) {
  await getRow(page, title).hover();
  const { x, y, width, height } = (await getRow(page, title).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

export async function swipeRow(page: Page, title: string, distance: number) {
  await dragRow(page, title, distance);
  await page.mouse.up();
}
