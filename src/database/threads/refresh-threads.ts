import { sql } from 'kysely';

import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { refreshCategories } from './thread-categories';

/** Many apps store no SIM with a sent message. The limit bounds the work in a restored thread. */
const SIM_SEARCH_MESSAGE_COUNT = 20;

/**
 * Recomputes the columns that follow from a thread's messages, draft, schedules, rule and contacts.
 * Call it after changing any of those. Each value is an index lookup, whatever the thread's size.
 * When only messages up to `maxChangedId` changed, as in an import of history, a thread that has a
 * newer message and a SIM needs only its category.
 */
export async function refreshThreads(
  database: Database,
  threadIds: number[],
  maxChangedId: number = Number.MAX_SAFE_INTEGER,
): Promise<void> {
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
      AND (coalesce(lastMessageId, 0) <= ${maxChangedId} OR subId IS NULL)
  `.execute(database);
  await refreshCategories(database, threadIds);
}
