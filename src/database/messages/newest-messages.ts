import { sql, type RawBuilder } from 'kysely';

import type { Message } from '../../domain/messages/message';
import type { Database } from '../schema';
import { findMessage } from './get-messages';

/** Finds the thread's newest message whose own content is classified as spam. */
export function findNewestScam(database: Database, threadId: number): Promise<Message | null> {
  return findNewestMessage(database, threadId, sql`category = 'spam'`);
}

export function findLastIncomingText(
  database: Database,
  threadId: number,
): Promise<Message | null> {
  return findNewestMessage(database, threadId, sql`senderKey IS NOT NULL AND body != ''`);
}

async function findNewestMessage(
  database: Database,
  threadId: number,
  condition: RawBuilder<boolean>,
): Promise<Message | null> {
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where(condition)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row === undefined ? null : findMessage(database, row.id);
}
