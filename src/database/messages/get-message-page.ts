import type { Message } from '../../domain/messages/message';
import type { Database } from '../schema';
import { listMessages } from './get-messages';

/** Selects `olderCount` messages below `boundaryId`, and `newerCount` from `boundaryId` upward. */
export type PageRange = { boundaryId: number; olderCount: number; newerCount: number };

export type MessagePage = {
  /** Oldest first. */
  messages: Message[];
  /** The `boundaryId` of the adjacent page. Null at that end of the thread. */
  olderBoundaryId: number | null;
  newerBoundaryId: number | null;
};

export async function getMessagePage(
  database: Database,
  threadId: number,
  { boundaryId, olderCount, newerCount }: PageRange,
): Promise<MessagePage> {
  const idQuery = database.selectFrom('messages').select('id').where('threadId', '=', threadId);
  // One extra row in each direction shows whether another page exists.
  const olderRows = await idQuery
    .where('id', '<', boundaryId)
    .orderBy('id', 'desc')
    .limit(olderCount + 1)
    .execute();
  const newerRows = await idQuery
    .where('id', '>=', boundaryId)
    .orderBy('id')
    .limit(newerCount + 1)
    .execute();

  const rows = [...olderRows.slice(0, olderCount), ...newerRows.slice(0, newerCount)];
  const messageIds = rows.map(({ id }) => id);
  return {
    messages: await listMessages(database, messageIds),
    olderBoundaryId: olderRows.length > olderCount ? Math.min(boundaryId, ...messageIds) : null,
    newerBoundaryId: newerRows.at(newerCount)?.id ?? null,
  };
}
