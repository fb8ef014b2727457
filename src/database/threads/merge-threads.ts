import { appendToDraft, getDraft } from '../drafts';
import type { Database } from '../schema';

/**
 * Moves the content, name, pin and star of `sourceId` to `targetId`, and deletes `sourceId`. The
 * target keeps its own `isMuted`, and stays archived only if both threads were.
 */
export async function mergeThreads(
  database: Database,
  sourceId: number,
  targetId: number,
): Promise<void> {
  for (const table of ['messages', 'scheduledMessages'] as const) {
    await database
      .updateTable(table)
      .set({ threadId: targetId })
      .where('threadId', '=', sourceId)
      .execute();
  }
  const draft = await getDraft(database, sourceId);
  const source = await database
    .deleteFrom('threads')
    .where('id', '=', sourceId)
    .returningAll()
    .executeTakeFirstOrThrow();

  await database
    .updateTable('threads')
    .set((builder) => ({
      name: builder.fn.coalesce('name', builder.val(source.name)),
      isPinned: builder('isPinned', '|', source.isPinned),
      isStarred: builder('isStarred', '|', source.isStarred),
      isArchived: builder('isArchived', '&', source.isArchived),
    }))
    .where('id', '=', targetId)
    .execute();
  await appendToDraft(database, targetId, draft);
}
