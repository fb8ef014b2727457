import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { clickButton } from './page-steps';

export const BACKUP_PASSWORD = 'correct horse';

export async function fillNewPassword(page: Page) {
  await page.getByLabel('Password', { exact: true }).fill(BACKUP_PASSWORD);
  await page.getByLabel('Confirm password').fill(BACKUP_PASSWORD);
}

export async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Open');
}

export async function chooseSavedBackup(app: AppDriver, page: Page) {
  await app.runOnPhone(({ documents }) => documents.setNextDocument(documents.savedDocuments[0]));
  await clickButton(page, 'Choose a file');
}
