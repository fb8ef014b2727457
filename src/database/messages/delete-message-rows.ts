import { uniq } from 'es-toolkit';

import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { refreshThreads } from '../threads/refresh-threads';

export async function deleteMessageRows(database: Database, messageIds: number[]): Promise<void> {
  const rows = await database
    .deleteFrom('messages')
    .where('id', 'in', selectValues(messageIds))
    .returning('threadId')
    .execute();
  await refreshThreads(database, uniq(rows.map(({ threadId }) => threadId)));
}

/** Deletes those of `threadIds` that have no message, with their drafts and schedules. */
export async function deleteEmptyThreads(database: Database, threadIds: number[]): Promise<void> {
  await database
    .deleteFrom('threads')
    .where('id', 'in', selectValues(threadIds))
    .where('lastMessageId', 'is', null)
    .execute();
}
