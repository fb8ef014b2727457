import type { Message } from '../../domain/messages/message';
import type { Thread } from '../../domain/threads/thread';
import { listMessages } from '../messages/get-messages';
import type { Database } from '../schema';
import { getThreads } from '../threads/get-threads';
import { searchMessageIds, type SearchFilter } from './search-messages';

export type SearchHit = { message: Message; thread: Thread };

export const SEARCH_PAGE_SIZE = 50;

/** Lists a page of hits, newest first. */
export async function listSearchHits(
  database: Database,
  filter: SearchFilter,
  beforeId: number = Number.MAX_SAFE_INTEGER,
): Promise<SearchHit[]> {
  const messages = await listMessages(
    database,
    await searchMessageIds(database, filter, beforeId, SEARCH_PAGE_SIZE),
  );
  const threads = await getThreads(
    database,
    messages.map(({ threadId }) => threadId),
  );
  return messages.toReversed().flatMap((message) => {
    const thread = threads.get(message.threadId);
    return thread === undefined ? [] : [{ message, thread }];
  });
}
