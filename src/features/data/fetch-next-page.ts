import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Waits for a running refetch first, because cancelling it would leave the loaded pages stale. */
export async function fetchNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
