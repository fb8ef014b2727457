import { sql } from 'kysely';

import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

/** Lists those of `messageIds` that are the newest message of an unread, archived thread. */
export async function listArchivedLastMessageIds(
  database: Database,
  messageIds: number[],
): Promise<number[]> {
  const rows = await database
    .selectFrom('threads')
    .select('lastMessageId')
    .$narrowType<{ lastMessageId: number }>()
    .where('isArchived', '=', 1)
    .where('unreadCount', '>', sql.lit(0))
    .where('lastMessageId', 'in', selectValues(messageIds))
    .execute();
  return rows.map(({ lastMessageId }) => lastMessageId);
}
