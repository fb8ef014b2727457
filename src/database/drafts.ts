import { EMPTY_DRAFT, joinDrafts, type Draft } from '../domain/messages/draft';
import { selectValues } from './json-parameters';
import type { Database } from './schema';
import { refreshThreads } from './threads/refresh-threads';

export async function getDraft(database: Database, threadId: number): Promise<Draft> {
  const drafts = await getDrafts(database, [threadId]);
  return drafts.get(threadId) ?? EMPTY_DRAFT;
}

/** Has no entry for a thread without a draft. */
export async function getDrafts(
  database: Database,
  threadIds: number[],
): Promise<Map<number, Draft>> {
  const rows = await database
    .selectFrom('drafts')
    .selectAll()
    .where('threadId', 'in', selectValues(threadIds))
    .execute();
  return new Map(
    rows.map(({ threadId, attachments, ...columns }) => [
      threadId,
      { ...columns, attachments: JSON.parse(attachments) },
    ]),
  );
}

/** Saving empty content deletes the draft. */
export async function saveDraft(
  database: Database,
  threadId: number,
  { body, attachments, chosenSubId, updatedAtMs }: Draft,
): Promise<void> {
  if (body.trim() === '' && attachments.length === 0) {
    return deleteDraft(database, threadId);
  }
  const columns = { body, attachments: JSON.stringify(attachments), chosenSubId, updatedAtMs };
  await database
    .insertInto('drafts')
    .values({ threadId, ...columns })
    .onConflict((conflict) => conflict.column('threadId').doUpdateSet(columns))
    .execute();
  await refreshThreads(database, [threadId]);
}

/** Adds `addition` to what the user has already typed. */
export async function appendToDraft(
  database: Database,
  threadId: number,
  addition: Draft,
): Promise<void> {
  await saveDraft(database, threadId, joinDrafts(await getDraft(database, threadId), addition));
}

export async function deleteDraft(database: Database, threadId: number): Promise<void> {
  await database.deleteFrom('drafts').where('threadId', '=', threadId).execute();
  await refreshThreads(database, [threadId]);
}
