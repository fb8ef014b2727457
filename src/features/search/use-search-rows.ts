import { keepPreviousData } from '@tanstack/react-query';

import type { MessageInThread } from '../../database/messages/messages-in-threads';
import { listSearchHits, SEARCH_PAGE_SIZE } from '../../database/search/list-search-hits';
import type { SearchFilter } from '../../database/search/search-messages';
import { searchThreads } from '../../database/search/search-threads';
import type { Database } from '../../database/schema';
import type { Thread } from '../../domain/threads/thread';
import { useServices } from '../data/services-context';
import { usePagedList, type Page, type PagedList } from '../data/use-paged-list';

/** `hitCount` counts the first page only. */
export type SearchSummary = { threads: Thread[]; hitCount: number };

/** A row has its own `filter`, because it stays on the screen while the next query runs. */
export type SearchRow = { filter: SearchFilter } & (
  ({ type: 'summary' } & SearchSummary) | ({ type: 'hit' } & MessageInThread)
);

const MAX_THREAD_COUNT = 5;

/** Lists a summary and then the matching messages, or no row when nothing matches. */
export function useSearchRows(filter: SearchFilter): PagedList<SearchRow> {
  const { database } = useServices();
  return usePagedList({
    queryKey: ['search', filter],
    loadPage: (beforeId: number | null) => loadPage(database, filter, beforeId),
    getRowKey,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

async function loadPage(
  database: Database,
  filter: SearchFilter,
  beforeId: number | null,
): Promise<Page<SearchRow, number>> {
  const hits = await listSearchHits(database, filter, beforeId ?? Number.MAX_SAFE_INTEGER);
  const rows: SearchRow[] = hits.map((hit) => ({ type: 'hit', filter, ...hit }));
  if (beforeId === null) {
    const threads =
      filter.threadId === null ? await searchThreads(database, filter, MAX_THREAD_COUNT) : [];
    if (threads.length + hits.length > 0) {
      rows.unshift({ type: 'summary', filter, threads, hitCount: hits.length });
    }
  }
  return { rows, nextCursor: hits[SEARCH_PAGE_SIZE - 1]?.message.id ?? null };
}

function getRowKey(row: SearchRow): string {
  return row.type === 'hit' ? String(row.message.id) : row.type;
}
