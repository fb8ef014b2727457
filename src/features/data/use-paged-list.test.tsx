import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { MAX_PAGE_COUNT } from './use-page-loaders';
import { usePagedList } from './use-paged-list';

const PAGE_SIZE = 2;

beforeEach(() => jest.useFakeTimers());

function runAndRender(operation) {
  return act(async () => {
    await operation();
    await jest.advanceTimersByTimeAsync(1);
  });
}

/** Renders a list of the numbers 0 to 99, scrolled by `pageCount` pages. */
async function renderScrolledList(pageCount) {
  const table = { numbers: range(100) };
  const loadPage = jest.fn(async (cursor) => {
    const rows = table.numbers
      .filter((number) => cursor === null || number > cursor)
      .slice(0, PAGE_SIZE);
    return { rows, nextCursor: rows[PAGE_SIZE - 1] ?? null };
  });
  const queryClient = new QueryClient();
  const { result } = await renderHook(
    () => usePagedList({ queryKey: ['numbers'], loadPage, getRowKey: String, gcTime: 0 }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  await runAndRender(result.current.query.refetch);
  for (let index = 0; index < pageCount; index++) {
    await runAndRender(result.current.listProps.onEndReached);
  }
  return { loadPage, result, table };
}

test.each([10, 40])('a refetch after %i pages reads MAX_PAGE_COUNT pages', async (pageCount) => {
  const { loadPage, result } = await renderScrolledList(pageCount);
  loadPage.mockClear();

  await runAndRender(result.current.query.refetch);

  expect(loadPage).toHaveBeenCalledTimes(MAX_PAGE_COUNT);
});

test('a dropped page returns with no gap after a row was inserted into it', async () => {
  const { result, table } = await renderScrolledList(MAX_PAGE_COUNT);
  table.numbers.unshift(-1);

  await runAndRender(result.current.listProps.onStartReached);

  expect(result.current.rows.slice(0, 5)).toEqual([-1, 0, 1, 2, 3]);
});

test('dropped pages return when every loaded row is deleted', async () => {
  const { result, table } = await renderScrolledList(MAX_PAGE_COUNT + 2);
  table.numbers = [0];

  await runAndRender(result.current.query.refetch);

  await waitFor(() => expect(result.current.rows).toEqual([0]));
});
