import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import { databaseRevisionAtom, type Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';

/** The first key segment of the queries that read Android, a file or a server, not the database. */
export const DEVICE_QUERY_KEY = 'device';

const DATABASE_QUERIES: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] !== DEVICE_QUERY_KEY,
};

/** While writes continue, as in an import, refetching pauses this long between rounds. */
const REFETCH_INTERVAL_MS = 200;

/**
 * Refetches the mounted queries after any database write, and all of them when the app returns to
 * the foreground, so that no use case has to name the queries that it affects.
 */
export function refetchOnChanges(
  { appActivity, store }: Pick<Services, 'appActivity' | 'store'>,
  queryClient: QueryClient,
): Unsubscribe {
  let fetchedRevision = store.get(databaseRevisionAtom);
  let isRefetching = false;

  async function refetchDatabaseQueries(): Promise<void> {
    if (isRefetching) {
      return;
    }
    isRefetching = true;
    while (fetchedRevision !== store.get(databaseRevisionAtom)) {
      // Invalidation joins a running fetch, because cancelling it would discard a page that a list
      // is waiting for. That fetch may predate the write, and needs another round.
      if (queryClient.isFetching(DATABASE_QUERIES) === 0) {
        fetchedRevision = store.get(databaseRevisionAtom);
      }
      await queryClient.invalidateQueries(DATABASE_QUERIES, { cancelRefetch: false });
      await delay(REFETCH_INTERVAL_MS);
    }
    isRefetching = false;
  }

  const unsubscribeFromDatabase = store.sub(databaseRevisionAtom, refetchDatabaseQueries);
  const unsubscribeFromActivity = appActivity.subscribe(() => {
    if (appActivity.isActive()) {
      void queryClient.invalidateQueries();
    }
  });
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromActivity();
  };
}
