import { useQueryClient, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

/** The `maxPages` of every infinite query. It bounds the refetch that follows a database write. */
export const MAX_PAGE_COUNT = 6;

type PageLoaders = { loadNextPage(): Promise<void>; loadPreviousPage(): Promise<void> };

/** A loader waits for a running refetch, because cancelling it would leave the pages stale. */
export function usePageLoaders(queryKey: QueryKey, query: UseInfiniteQueryResult): PageLoaders {
  const queryClient = useQueryClient();
  const { hasNextPage, hasPreviousPage } = query;

  async function waitForFetch(): Promise<void> {
    if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
      await query.refetch({ cancelRefetch: false });
    }
  }

  return {
    loadNextPage: async () => {
      if (hasNextPage) {
        await waitForFetch();
        await query.fetchNextPage({ cancelRefetch: false });
      }
    },
    loadPreviousPage: async () => {
      if (hasPreviousPage) {
        await waitForFetch();
        await query.fetchPreviousPage({ cancelRefetch: false });
      }
    },
  };
}
