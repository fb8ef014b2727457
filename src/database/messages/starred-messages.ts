import { sql } from 'kysely';

import type { Message } from '../../domain/messages/message';
import type { Thread } from '../../domain/threads/thread';
import type { Database } from '../schema';
import { getThreads } from '../threads/get-threads';
import { listMessages } from './get-messages';

export type StarredMessage = { message: Message; thread: Thread };

export const STARRED_PAGE_SIZE = 30;

/** Lists one page of the starred messages whose id is below `beforeId`, newest first. */
export async function listStarredMessages(
  database: Database,
  beforeId: number,
): Promise<StarredMessage[]> {
  const rows = await database
    .selectFrom('messages')
    .select(['id', 'threadId'])
    .where('isStarred', '=', sql.lit(1))
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(STARRED_PAGE_SIZE)
    .execute();
  const messageIds = rows.map(({ id }) => id);
  const threadIds = rows.map(({ threadId }) => threadId);
  const messages = await listMessages(database, messageIds);
  const threads = await getThreads(database, threadIds);
  return messages.reverse().flatMap((message) => {
    const thread = threads.get(message.threadId);
    return thread === undefined ? [] : [{ message, thread }];
  });
}
