import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

export const LONG_PRESS_DURATION_MS = 700;

export function findMessageIds(app: AppDriver, bodyPart: string) {
  return app.runOnPhone(
    ({ database }, text) =>
      database
        .selectFrom('messages')
        .select(['id', 'threadId'])
        .where('body', 'like', `%${text}%`)
        .orderBy('id', 'desc')
        .executeTakeFirstOrThrow(),
    bodyPart,
  );
}

/** Opens the thread of the newest message that contains `bodyPart`. */
export async function openThreadWith(app: AppDriver, bodyPart: string) {
  const { threadId } = await findMessageIds(app, bodyPart);
  await app.openRoute(`/thread/${threadId}`);
}

export function getBubble(page: Page, bodyPart: string) {
  return page.getByRole('article').filter({ hasText: bodyPart });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Text message' });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openMessageSheet(page: Page, bodyPart: string) {
  return getBubble(page, bodyPart).click({ delay: LONG_PRESS_DURATION_MS });
}
