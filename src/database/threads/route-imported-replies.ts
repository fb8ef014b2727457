import { sql, type RawBuilder } from 'kysely';

import { updateMessages } from '../messages/update-messages';
import type { Database } from '../schema';
import { refreshThreads } from './refresh-threads';

type MisroutedReply = { id: number; threadId: number; targetThreadId: number };

/**
 * Moves each message that another app sent to a short code into the thread of its anchor: the
 * sender's preceding message, or else the following one. An import can read the two in either order,
 * so this covers each pair of which one has an id from `firstId` to `lastId`.
 */
export async function routeImportedReplies(
  database: Database,
  firstId: number,
  lastId: number,
): Promise<void> {
  const isInRange = sql`BETWEEN ${firstId} AND ${lastId}`;
  const replyId = sql.ref<number>('reply.id');
  const { rows } = await sql<MisroutedReply>`
    SELECT reply.id, reply.threadId, anchor.threadId AS targetThreadId
    FROM threads
    CROSS JOIN contentCounts
      ON contentCounts.threadId = threads.id AND contentCounts.category = 'outgoing'
    CROSS JOIN messages AS reply ON reply.threadId = threads.id AND reply.category IS NULL
      AND reply.id > coalesce(${selectIncomingId('<', firstId)}, -1)
      AND reply.id < coalesce(${selectIncomingId('>', lastId)}, ${Number.MAX_SAFE_INTEGER})
    CROSS JOIN messages AS anchor
      ON anchor.id = coalesce(${selectIncomingId('<', replyId)}, ${selectIncomingId('>', replyId)})
    WHERE threads.kind = 'shortCode'
      AND NOT EXISTS (SELECT 1 FROM sends WHERE messageId = reply.id)
      AND anchor.threadId != reply.threadId
      AND (+reply.id ${isInRange} OR +anchor.id ${isInRange})
  `.execute(database);
  for (const [targetThreadId, replies] of Map.groupBy(rows, (row) => row.targetThreadId)) {
    const messageIds = replies.map(({ id }) => id);
    await updateMessages(database, messageIds, { threadId: targetThreadId });
    await refreshThreads(database, [targetThreadId, ...replies.map(({ threadId }) => threadId)]);
  }
}

/** Selects the sender's incoming message that is nearest to `boundaryId` on one side. */
function selectIncomingId(
  operator: '<' | '>',
  boundaryId: number | RawBuilder<number>,
): RawBuilder<number> {
  const aggregate = sql.raw(operator === '<' ? 'max' : 'min');
  return sql`(
    SELECT ${aggregate}((
      SELECT ${aggregate}(id) FROM messages
      WHERE threadId = sibling.id AND id ${sql.raw(operator)} ${boundaryId} AND senderKey IS NOT NULL))
    FROM threads AS sibling WHERE sibling.participantsKey = threads.participantsKey
  )`;
}
