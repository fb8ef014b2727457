import type { MessageContent } from '../domain/messages/message';
import { EMPTY_CONTENT, joinContents } from '../domain/messages/message-content';
import { selectValues } from './json-parameters';
import type { Database } from './schema';
import { refreshThreads } from './threads/refresh-threads';

export async function getDraft(database: Database, threadId: number): Promise<MessageContent> {
  const drafts = await getDrafts(database, [threadId]);
  return drafts.get(threadId) ?? EMPTY_CONTENT;
}

/** Maps each of `threadIds` that has a draft to its content. */
export async function getDrafts(
  database: Database,
  threadIds: number[],
): Promise<Map<number, MessageContent>> {
  const rows = await database
    .selectFrom('drafts')
    .select(['threadId', 'body', 'attachments'])
    .where('threadId', 'in', selectValues(threadIds))
    .execute();
  return new Map(
    rows.map(({ threadId, body, attachments }) => [
      threadId,
      { body, attachments: JSON.parse(attachments) },
    ]),
  );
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
  const columns = { body, attachments: JSON.stringify(attachments), updatedAtMs };
  await database
    .insertInto('drafts')
    .values({ threadId, ...columns })
    .onConflict((conflict) => conflict.column('threadId').doUpdateSet(columns))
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

export async function getDraftSubId(database: Database, threadId: number): Promise<number | null> {
  const row = await database
    .selectFrom('drafts')
    .select('chosenSubId')
    .where('threadId', '=', threadId)
    .executeTakeFirst();
  return row?.chosenSubId ?? null;
}

/** Does nothing for a thread that has no draft. */
export async function setDraftSubId(
  database: Database,
  threadId: number,
  chosenSubId: number | null,
): Promise<void> {
  await database
    .updateTable('drafts')
    .set({ chosenSubId })
    .where('threadId', '=', threadId)
    .execute();
}

export async function deleteDraft(database: Database, threadId: number): Promise<void> {
  await database.deleteFrom('drafts').where('threadId', '=', threadId).execute();
  await refreshThreads(database, [threadId]);
}
