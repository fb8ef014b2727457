import { chunk } from 'es-toolkit';

import type { Database } from '../../database/schema';
import { yieldToEventLoop } from '../../database/wait-until-idle';

/** A step is limited by time, not by an item count, so that it lasts about a frame on any phone. */
const STEP_DURATION_MS = 12;
const ITEMS_PER_TIME_CHECK = 20;

/** `items.map(mapItem)` for slow callbacks: it frees the JavaScript thread between steps. */
export async function mapInSteps<Item, Result>(
  database: Database,
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let stepStartMs = performance.now();
  for (const chunkItems of chunk(items, ITEMS_PER_TIME_CHECK)) {
    if (results.length > 0 && performance.now() - stepStartMs >= STEP_DURATION_MS) {
      await yieldToEventLoop(database);
      stepStartMs = performance.now();
    }
    results.push(...chunkItems.map(mapItem));
  }
  return results;
}
