import { chunk } from 'es-toolkit';

import { listThreadIds } from '../../database/threads/list-threads';
import type { Category } from '../../domain/classification/category';
import type { Services } from '../../services/services';
import { markThreadsRead } from './set-read-state';

/** A batch is one transaction, so this bounds how long a send or a screen waits. */
const THREADS_PER_BATCH = 20;

/** Marks every thread of `categories` read, except the archived ones. */
export async function markCategoriesRead(
  services: Services,
  categories: Category[],
): Promise<void> {
  const threadIds = await listThreadIds(services.database, {
    categories,
    location: 'inbox',
    subset: 'unread',
  });
  for (const batchIds of chunk(threadIds, THREADS_PER_BATCH)) {
    await markThreadsRead(services, batchIds);
  }
}
