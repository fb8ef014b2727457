import type { MessageContent } from '../domain/messages/message';
import { joinContents } from '../domain/messages/message-content';
import type { Database } from './schema';
import { refreshThreads } from './threads/refresh-threads';

export async function getDraft(database: Database, threadId: number): Promise<MessageContent> {
  const row = await database
    .selectFrom('drafts')
    .select(['body', 'attachments'])
    .where('threadId', '=', threadId)
    .executeTakeFirst();
  return { body: row?.body ?? '', attachments: JSON.parse(row?.attachments ?? '[]') };
}

/** Saving empty content deletes the draft. */
export async function saveDraft(
  database: Database,
  threadId: number,
  { body, attachments }: MessageContent,
  updatedAtMs: number,
): Promise<void> {
  if (body.trim() === '' && attachments.length === 0) {
    return deleteDraft(database, threadId);
  }
  await database
    .insertInto('drafts')
    .orReplace()
    .values({ threadId, body, attachments: JSON.stringify(attachments), updatedAtMs })
    .execute();
  await refreshThreads(database, [threadId]);
}

/** Adds `content` to what the user has already typed. */
export async function appendToDraft(
  database: Database,
  threadId: number,
  content: MessageContent,
  updatedAtMs: number,
): Promise<void> {
  const draft = await getDraft(database, threadId);
  await saveDraft(database, threadId, joinContents(draft, content), updatedAtMs);
}

export async function deleteDraft(database: Database, threadId: number): Promise<void> {
  await database.deleteFrom('drafts').where('threadId', '=', threadId).execute();
  await refreshThreads(database, [threadId]);
}
