import { zipObject } from 'es-toolkit';

import { CATEGORIES, type Category } from '../../domain/classification/category';
import type { Database } from '../schema';
import { selectThreads } from './list-threads';

type UnreadCounts = Record<Category, number>;

/** The smallest count that a badge shows as "99+". It bounds the rows that a count reads. */
export const MAX_UNREAD_COUNT = 100;

/** Counts the unread messages outside the archive, up to `MAX_UNREAD_COUNT` for each category. */
export async function getUnreadCounts(database: Database): Promise<UnreadCounts> {
  const counts = await Promise.all(
    CATEGORIES.map((category) => countUnreadMessages(database, category)),
  );
  return zipObject(CATEGORIES, counts);
}

async function countUnreadMessages(database: Database, category: Category): Promise<number> {
  const unreadThreads = selectThreads(database, {
    categories: [category],
    location: 'inbox',
    subset: 'unread',
  })
    .select('unreadCount')
    .limit(MAX_UNREAD_COUNT);
  const { count } = await database
    .selectFrom(unreadThreads.as('unreadThreads'))
    .select(({ fn }) => fn.sum<number | null>('unreadCount').as('count'))
    .executeTakeFirstOrThrow();
  return Math.min(count ?? 0, MAX_UNREAD_COUNT);
}
