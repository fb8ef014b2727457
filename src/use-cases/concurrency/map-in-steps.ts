import { chunk } from 'es-toolkit';

import type { Database } from '../../database/schema';
import { yieldToEventLoop } from '../../database/wait-until-idle';

/** Analyzing this many messages, or parsing this many numbers, fits in one frame. */
const STEP_SIZE = 50;

/** `items.map(mapItem)` for slow callbacks: it frees the JavaScript thread between steps. */
export async function mapInSteps<Item, Result>(
  database: Database,
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const stepItems of chunk(items, STEP_SIZE)) {
    if (results.length > 0) {
      await yieldToEventLoop(database);
    }
    results.push(...stepItems.map(mapItem));
  }
  return results;
}
