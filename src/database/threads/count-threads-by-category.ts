import type { Category } from '../../domain/classification/category';
import type { Database } from '../schema';

/** A category without threads has no entry. */
export async function countThreadsByCategory(
  database: Database,
): Promise<Partial<Record<Category, number>>> {
  const rows = await database
    .selectFrom('threads')
    .select(({ fn }) => ['category', fn.countAll<number>().as('threadCount')])
    .where('lastActivityAtMs', 'is not', null)
    .groupBy('category')
    .execute();
  return Object.fromEntries(rows.map(({ category, threadCount }) => [category, threadCount]));
}
