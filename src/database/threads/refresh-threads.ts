import { sql, type RawBuilder } from 'kysely';

import type { ContentCategory } from '../../domain/classification/category';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import { resolveThreadCategory } from '../../domain/threads/resolve-thread-category';
import { THREAD_PER_CATEGORY_KINDS, toSenderKeys } from '../../domain/threads/thread';
import type { Flag } from '../flag';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { loadSenderContext } from '../sender-context';

/** Many apps store no SIM with a sent message. The limit bounds the work in a restored thread. */
const SIM_SEARCH_MESSAGE_COUNT = 20;

/**
 * Recomputes the columns that follow from a thread's messages, draft, schedules, rule and contacts.
 * Call it after changing any of those. Each value is an index lookup, whatever the thread's size.
 */
export async function refreshThreads(database: Database, threadIds: number[]): Promise<void> {
  await sql`
    UPDATE threads SET
      lastMessageId = (SELECT max(id) FROM messages WHERE threadId = threads.id),
      subId = coalesce((
        SELECT subId FROM (
          SELECT subId FROM messages WHERE threadId = threads.id
          ORDER BY id DESC LIMIT ${SIM_SEARCH_MESSAGE_COUNT}
        ) WHERE subId IS NOT NULL LIMIT 1
      ), subId),
      lastActivityAtMs = (SELECT max(timeMs) FROM (
        SELECT (SELECT dateMs FROM messages WHERE threadId = threads.id ORDER BY id DESC LIMIT 1)
          AS timeMs
        UNION ALL SELECT updatedAtMs FROM drafts WHERE threadId = threads.id
        UNION ALL SELECT createdAtMs FROM scheduledMessages
          WHERE threadId = threads.id AND state IN ('pending', 'paused')))
    WHERE id IN ${selectValues(threadIds)}
  `.execute(database);
  await refreshCategories(database, threadIds);
}

/** The category of a header's or short code's thread is part of its identity, and is skipped. */
async function refreshCategories(database: Database, threadIds: number[]): Promise<void> {
  const threads = await database
    .selectFrom('threads')
    .select([
      'id',
      'participantsKey',
      'category',
      'categorySource',
      hasMessageOfCategory(null).as('hasReply'),
      hasMessageOfCategory('transactions').as('transactions'),
      hasMessageOfCategory('spam').as('spam'),
      hasMessageOfCategory('promotions').as('promotions'),
      sql<Flag>`(SELECT senderKey FROM messages WHERE threadId = threads.id ORDER BY id LIMIT 1)
        IS NULL`.as('isStartedByUser'),
    ])
    .where('id', 'in', selectValues(threadIds))
    .where('kind', 'not in', THREAD_PER_CATEGORY_KINDS)
    .execute();
  const { findRule, isContact } = await loadSenderContext(
    database,
    threads.flatMap(({ participantsKey }) => [participantsKey, ...toSenderKeys(participantsKey)]),
  );

  const changes = threads.flatMap((thread) => {
    const sorting = resolveThreadCategory({
      rule: findRule(thread.participantsKey, 'all'),
      hasContact: toSenderKeys(thread.participantsKey).some(isContact),
      isStartedByUser: thread.isStartedByUser === 1,
      hasReply: thread.hasReply === 1,
      messageCategories: (['transactions', 'spam', 'promotions'] as const).filter(
        (category) => thread[category] === 1,
      ),
    });
    const isUnchanged =
      sorting.category === thread.category && sorting.source === thread.categorySource;
    return isUnchanged ? [] : [{ threadId: thread.id, sorting }];
  });
  for (const group of Map.groupBy(changes, ({ sorting }) => JSON.stringify(sorting)).values()) {
    const changedIds = group.map(({ threadId }) => threadId);
    await setThreadCategory(database, changedIds, group[0]!.sorting);
  }
}

export async function setThreadCategory(
  database: Database,
  threadIds: number[],
  { category, source }: MessageSorting,
): Promise<void> {
  await database
    .updateTable('threads')
    .set({ category, categorySource: source })
    .where('id', 'in', selectValues(threadIds))
    .execute();
}

function hasMessageOfCategory(category: ContentCategory | null): RawBuilder<Flag> {
  return sql`EXISTS (SELECT 1 FROM messages WHERE threadId = threads.id AND category IS ${category})`;
}
