import { listMessagesInThreads, type MessageInThread } from '../messages/messages-in-threads';
import type { Database } from '../schema';
import { searchMessageIds, type SearchFilter } from './search-messages';

export const SEARCH_PAGE_SIZE = 50;

/** Lists a page of hits, newest first. */
export async function listSearchHits(
  database: Database,
  filter: SearchFilter,
  beforeId: number = Number.MAX_SAFE_INTEGER,
): Promise<MessageInThread[]> {
  const messageIds = await searchMessageIds(database, filter, beforeId, SEARCH_PAGE_SIZE);
  return listMessagesInThreads(database, messageIds);
}
