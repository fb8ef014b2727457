import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { longPressUntilVisible } from './page-steps';

function findMessageIds(app: AppDriver, bodyPart: string) {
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

export async function openThreadAt(app: AppDriver, bodyPart: string) {
  const { id, threadId } = await findMessageIds(app, bodyPart);
  await app.openRoute(`/thread/${threadId}?messageId=${id}`);
}

export function getBubble(page: Page, bodyPart: string) {
  return page.getByRole('article').filter({ hasText: bodyPart });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Text message' });
}

export function openMessageSheet(page: Page, bodyPart: string) {
  return longPressUntilVisible(getBubble(page, bodyPart), page.getByRole('dialog'));
}
