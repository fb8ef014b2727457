import type { ContentCategory } from '../../domain/classification/category';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import { hasThreadPerCategory } from '../../domain/threads/thread';
import type { Database } from '../schema';
import { loadSenderContext } from '../sender-context';
import { mergeThreads } from './merge-threads';
import { refreshThreads } from './refresh-threads';
import { getOrCreateThreadId, resolveRoute } from './route-messages';
import { setThreadCategories } from './thread-categories';

/**
 * Applies the sender's current rules and contact to one thread. A header's or short code's thread
 * can split, or merge into another of that sender, so this resolves to the id that it has afterwards.
 */
export async function rerouteThread(database: Database, threadId: number): Promise<number> {
  const thread = await database
    .selectFrom('threads')
    .select(['participantsKey', 'kind', 'category'])
    .where('id', '=', threadId)
    .executeTakeFirst();
  if (thread === undefined || !hasThreadPerCategory(thread.kind)) {
    await refreshThreads(database, [threadId]);
    return threadId;
  }

  const senderContext = await loadSenderContext(database, [thread.participantsKey]);
  const groups = (await listContentCategories(database, threadId)).map((contentCategory) => ({
    contentCategory,
    route: resolveRoute(thread, contentCategory, senderContext),
  }));
  const sortings = groups.flatMap(({ route }) => route.sorting ?? []);
  const threadSorting =
    sortings.find(({ category }) => category === thread.category) ?? sortings[0];

  for (const { contentCategory, route } of groups) {
    if (route.sorting?.category !== threadSorting?.category) {
      const targetId = await getOrCreateThreadId(database, route);
      await database
        .updateTable('messages')
        .set({ threadId: targetId })
        .where('threadId', '=', threadId)
        .where('category', '=', contentCategory)
        .execute();
      await refreshThreads(database, [threadId, targetId]);
    }
  }
  return threadSorting === undefined
    ? threadId
    : changeCategory(database, threadId, thread.participantsKey, threadSorting);
}

/** That of the newest message is first. A thread with no incoming message counts as 'unknown'. */
export async function listContentCategories(
  database: Database,
  threadId: number,
): Promise<ContentCategory[]> {
  const newestCategory = database
    .selectFrom('messages')
    .select('category')
    .where('threadId', '=', threadId)
    .where('category', 'is not', null)
    .orderBy('id', 'desc')
    .limit(1);
  const rows = await database
    .selectFrom('contentCounts')
    .select('category')
    .where('threadId', '=', threadId)
    .orderBy((builder) => builder('category', '=', newestCategory), 'desc')
    .execute();
  const categories = rows.map((row) => row.category).filter((category) => category !== 'outgoing');
  return categories.length > 0 ? categories : ['unknown'];
}

async function changeCategory(
  database: Database,
  threadId: number,
  participantsKey: string,
  sorting: MessageSorting,
): Promise<number> {
  const existingThread = await database
    .selectFrom('threads')
    .select('id')
    .where('participantsKey', '=', participantsKey)
    .where('category', '=', sorting.category)
    .executeTakeFirst();
  const targetId = existingThread?.id ?? threadId;
  if (targetId !== threadId) {
    await mergeThreads(database, threadId, targetId);
  }
  await setThreadCategories(database, [{ threadId: targetId, ...sorting }]);
  return targetId;
}
