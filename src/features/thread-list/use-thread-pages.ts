import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import {
  listThreadPage,
  type ThreadCursor,
  type ThreadFilter,
  type ThreadPage,
  type ThreadSummary,
} from '../../database/threads/list-threads';
import { useServices } from '../data/services-context';

export function useThreadPages(filter: ThreadFilter): UseInfiniteQueryResult<ThreadSummary[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['threadPages', filter],
    queryFn: ({ pageParam }) => listThreadPage(database, filter, pageParam),
    initialPageParam: null as ThreadCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    // A tab can restore its scroll position only while its pages are cached.
    gcTime: Infinity,
  });
}

/** A write between two page reads can put one thread in both pages. */
function flattenPages({ pages }: InfiniteData<ThreadPage>): ThreadSummary[] {
  return uniqBy(
    pages.flatMap(({ summaries }) => summaries),
    ({ thread }) => thread.id,
  );
}
