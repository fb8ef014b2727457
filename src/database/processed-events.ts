import type { Database } from './schema';

/** An event repeats only until it is acknowledged, so older rows can be deleted. */
const RETAINED_EVENT_COUNT = 5000;

/** Resolves to false when `eventId` has been recorded before. */
export async function recordProcessedEvent(database: Database, eventId: string): Promise<boolean> {
  const row = await database
    .insertInto('processedEvents')
    .orIgnore()
    .values({ eventId })
    .returning('id')
    .executeTakeFirst();
  if (row === undefined) {
    return false;
  }
  await database
    .deleteFrom('processedEvents')
    .where('id', '<=', row.id - RETAINED_EVENT_COUNT)
    .execute();
  return true;
}
