import type { LegendListProps } from '@legendapp/list/react-native';
import {
  useInfiniteQuery,
  type keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { MAX_PAGE_COUNT, usePageLoaders } from './use-page-loaders';

export type Page<Row, Cursor> = { rows: Row[]; nextCursor: Cursor | null };

type Options<Row, Cursor> = {
  queryKey: QueryKey;
  /** `cursor` is null for the first page of the list. */
  loadPage: (cursor: Cursor | null) => Promise<Page<Row, Cursor>>;
  getRowKey: (row: Row) => string;
  gcTime: number;
  placeholderData?: typeof keepPreviousData;
};

export type PagedList<Row> = {
  query: UseInfiniteQueryResult;
  rows: Row[];
  listProps: Pick<
    LegendListProps<Row>,
    | 'keyExtractor'
    | 'maintainVisibleContentPosition'
    | 'onEndReached'
    | 'onEndReachedThreshold'
    | 'onStartReached'
    | 'onStartReachedThreshold'
  >;
};

/** Keeps the rows still while pages are dropped and loaded above them, except at the very top. */
const ROW_ANCHORING = { data: true, autoscrollToTopThreshold: 1 };

/** Holds at most `MAX_PAGE_COUNT` consecutive pages of a list, around the scroll position. */
export function usePagedList<Row, Cursor>({
  loadPage,
  getRowKey,
  ...queryOptions
}: Options<Row, Cursor>): PagedList<Row> {
  // A page's parameter lists every cursor up to its own, so a dropped page can be loaded again.
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam: cursors }) => loadPage(cursors.at(-1) ?? null),
    initialPageParam: [] as Cursor[],
    getNextPageParam: ({ nextCursor }, _pages, cursors) =>
      nextCursor === null ? null : [...cursors, nextCursor],
    getPreviousPageParam: (_page, _pages, cursors) =>
      cursors.length === 0 ? null : cursors.slice(0, -1),
    maxPages: MAX_PAGE_COUNT,
  });
  const { loadNextPage, loadPreviousPage } = usePageLoaders(queryOptions.queryKey, query);
  const pages = query.data?.pages;
  // A write between two page reads can put one row in both pages.
  const rows = useMemo(
    () => uniqBy(pages?.flatMap((page) => page.rows) ?? [], getRowKey),
    [pages, getRowKey],
  );
  const isAtPageLimit = pages?.length === MAX_PAGE_COUNT;
  const { hasPreviousPage } = query;

  async function restorePreviousPage(): Promise<void> {
    if (hasPreviousPage) {
      await loadPreviousPage();
      await query.refetch(); // Rows that were inserted meanwhile have moved the page boundaries.
    }
  }

  // Removing rows can leave too few to scroll, and then `onStartReached` would never be called.
  const refillPages = useEffectEvent(restorePreviousPage);
  useEffect(() => {
    if (query.data !== undefined && query.data.pages.length < MAX_PAGE_COUNT) {
      void refillPages();
    }
  }, [query.data]);

  return {
    query,
    rows,
    listProps: {
      keyExtractor: getRowKey,
      maintainVisibleContentPosition: isAtPageLimit || hasPreviousPage ? ROW_ANCHORING : undefined,
      onEndReached: loadNextPage,
      onEndReachedThreshold: 1,
      onStartReached: restorePreviousPage,
      onStartReachedThreshold: 1,
    },
  };
}
