import {
  listThreadPage,
  type ThreadCursor,
  type ThreadFilter,
  type ThreadSummary,
} from '../../database/threads/list-threads';
import { useServices } from '../data/services-context';
import { usePagedList, type PagedList } from '../data/use-paged-list';

export function useThreadPages(filter: ThreadFilter): PagedList<ThreadSummary> {
  const { database } = useServices();
  return usePagedList({
    queryKey: ['threadPages', filter],
    loadPage: async (cursor: ThreadCursor | null) => {
      const { summaries, nextCursor } = await listThreadPage(database, filter, cursor);
      return { rows: summaries, nextCursor };
    },
    getRowKey,
    // A tab restores its scroll position from its cached pages. Other lists open at the top.
    gcTime: filter.location === 'inbox' ? Infinity : 0,
  });
}

function getRowKey({ thread }: ThreadSummary): string {
  return String(thread.id);
}
