import { sql } from 'kysely';

import type { Database } from '../schema';
import { listMessagesInThreads, type MessageInThread } from './messages-in-threads';

export const STARRED_PAGE_SIZE = 30;

/** Lists one page of the starred messages whose id is below `beforeId`, newest first. */
export async function listStarredMessages(
  database: Database,
  beforeId: number,
): Promise<MessageInThread[]> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('isStarred', '=', sql.lit(1))
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(STARRED_PAGE_SIZE)
    .execute();
  const messageIds = rows.map(({ id }) => id);
  return listMessagesInThreads(database, messageIds);
}
