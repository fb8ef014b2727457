import { range } from 'es-toolkit';

import { createTestPhone } from '../../../test/create-test-phone';
import { insertRows } from '../json-parameters';
import { getUnreadCounts } from './inbox-counts';
import { listThreadPage, THREAD_PAGE_SIZE } from './list-threads';

/** A thread's id is its index in `threads`. By default, a later thread has newer activity. */
async function createDatabaseWithThreads(threads) {
  const { database } = await createTestPhone();
  const rows = threads.map((columns, index) => ({
    id: index,
    participantsKey: `sender${index}`,
    kind: 'phoneNumber',
    category: 'people',
    lastActivityAtMs: index,
    unreadCount: 0,
    isArchived: 0,
    isPinned: 0,
    isStarred: 0,
    ...columns,
  }));
  await insertRows(database, 'threads', rows);
  return database;
}

async function listIdsOfAllPages(database, filterOverrides = {}) {
  const filter = { categories: ['people'], location: 'inbox', subset: 'all', ...filterOverrides };
  const threadIds = [];
  let cursor = null;
  do {
    const page = await listThreadPage(database, filter, cursor);
    threadIds.push(...page.summaries.map(({ thread }) => thread.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return threadIds;
}

describe('listThreadPage', () => {
  test('lists pinned threads first, then the newest', async () => {
    const database = await createDatabaseWithThreads([{ isPinned: 1 }, {}, {}]);

    expect(await listIdsOfAllPages(database)).toEqual([0, 2, 1]);
  });

  test('lists each thread once when equal times span pages', async () => {
    const threadIds = range(2 * THREAD_PAGE_SIZE + 1);
    const database = await createDatabaseWithThreads(
      threadIds.map(() => ({ lastActivityAtMs: 5 })),
    );

    expect(await listIdsOfAllPages(database)).toEqual(threadIds.toReversed());
  });

  test('continues with a newer thread after a page of pinned threads', async () => {
    const pinnedThreads = range(THREAD_PAGE_SIZE).map(() => ({ isPinned: 1 }));
    const database = await createDatabaseWithThreads([...pinnedThreads, {}]);

    expect((await listIdsOfAllPages(database)).at(-1)).toBe(THREAD_PAGE_SIZE);
  });

  test('interleaves several categories by time', async () => {
    const database = await createDatabaseWithThreads([
      {},
      { category: 'unknown' },
      {},
      { category: 'spam' },
    ]);

    expect(await listIdsOfAllPages(database, { categories: ['people', 'unknown'] })).toEqual([
      2, 1, 0,
    ]);
  });

  test('omits an empty thread', async () => {
    const database = await createDatabaseWithThreads([{ lastActivityAtMs: null }]);

    expect(await listIdsOfAllPages(database)).toEqual([]);
  });

  test.each([
    [{ location: 'inbox' }, [2, 1]],
    [{ location: 'archive' }, [0]],
    [{ subset: 'unread' }, [2]],
    [{ location: 'any', subset: 'starred' }, [1, 0]],
  ])('applies the filter %j', async (filter, expectedIds) => {
    const database = await createDatabaseWithThreads([
      { isArchived: 1, isStarred: 1 },
      { isStarred: 1 },
      { unreadCount: 1 },
    ]);

    expect(await listIdsOfAllPages(database, filter)).toEqual(expectedIds);
  });
});

describe('getUnreadCounts', () => {
  test('sums the messages of the threads that are not archived', async () => {
    const database = await createDatabaseWithThreads([
      { unreadCount: 2 },
      { unreadCount: 1 },
      { unreadCount: 4, isArchived: 1 },
    ]);

    expect(await getUnreadCounts(database)).toMatchObject({ people: 3, spam: 0 });
  });

  test('stops at 100', async () => {
    const database = await createDatabaseWithThreads(range(150).map(() => ({ unreadCount: 2 })));

    expect((await getUnreadCounts(database)).people).toBe(100);
  });
});
