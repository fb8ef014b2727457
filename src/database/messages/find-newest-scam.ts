import type { Message } from '../../domain/messages/message';
import type { Database } from '../schema';
import { findMessage } from './get-messages';

/** Finds the thread's newest message whose own content is classified as spam. */
export async function findNewestScam(
  database: Database,
  threadId: number,
): Promise<Message | null> {
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('category', '=', 'spam')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? findMessage(database, row.id) : null;
}
