import { sql } from 'kysely';

import type { Database } from '../schema';
import { getFirstMessageId } from './allocate-message-ids';

/** True when an outgoing message later than `afterMs` contains `text`, which is not blank. */
export async function hasSentText(
  database: Database,
  threadId: number,
  text: string,
  afterMs: number,
): Promise<boolean> {
  if (text.trim() === '') {
    return false;
  }
  const row = await database
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('id', '>=', getFirstMessageId(afterMs + 1))
    .where('senderKey', 'is', null)
    .where(sql<number>`instr(body, ${text.trim()})`, '>', 0)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
