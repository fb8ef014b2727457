import type { Updateable } from 'kysely';

import { selectValues } from '../json-parameters';
import type { Database, MessagesTable } from '../schema';

export async function updateMessages(
  database: Database,
  messageIds: number[],
  changes: Updateable<MessagesTable>,
): Promise<void> {
  if (messageIds.length > 0) {
    await database
      .updateTable('messages')
      .set(changes)
      .where('id', 'in', selectValues(messageIds))
      .execute();
  }
}

export async function unblockMessages(database: Database, threadId: number): Promise<void> {
  await database
    .updateTable('messages')
    .set({ isBlocked: 0 })
    .where('threadId', '=', threadId)
    .where('isBlocked', '=', 1)
    .execute();
}
