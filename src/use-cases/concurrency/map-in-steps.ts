import { chunk } from 'es-toolkit';

import type { EventLoop } from '../../services/event-loop';

/** A step is limited by time, not by an item count, so that it is short on any phone. */
const STEP_DURATION_MS = 5;
const ITEMS_PER_TIME_CHECK = 20;

/** `items.map(mapItem)` for slow callbacks: it frees the JavaScript thread between steps. */
export async function mapInSteps<Item, Result>(
  eventLoop: EventLoop,
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  // The first step is one chunk, so that a statement that runs concurrently reaches SQLite early.
  let stepEndMs = 0;
  for (const chunkItems of chunk(items, ITEMS_PER_TIME_CHECK)) {
    if (results.length > 0 && performance.now() >= stepEndMs) {
      await eventLoop.yieldThread();
      stepEndMs = performance.now() + STEP_DURATION_MS;
    }
    results.push(...chunkItems.map(mapItem));
  }
  return results;
}
