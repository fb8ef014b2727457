import type { EventLoop } from '../../services/event-loop';

/** A step is limited by time, not by an item count, so that it is short on any phone. */
const DEFAULT_STEP_DURATION_MS = 5;
/** A shorter list, such as one received message, is mapped without yielding. */
const MIN_ITEM_COUNT = 20;

/** `items.map(mapItem)` for slow callbacks: it frees the JavaScript thread before each step. */
export async function mapInSteps<Item, Result>(
  eventLoop: EventLoop,
  items: Item[],
  mapItem: (item: Item) => Result,
  stepDurationMs: number = DEFAULT_STEP_DURATION_MS,
): Promise<Result[]> {
  if (items.length < MIN_ITEM_COUNT) {
    return items.map(mapItem);
  }
  const results: Result[] = [];
  let stepEndMs = 0;
  for (const item of items) {
    if (performance.now() >= stepEndMs) {
      await eventLoop.yieldThread();
      stepEndMs = performance.now() + stepDurationMs;
    }
    results.push(mapItem(item));
  }
  return results;
}
