import { sql } from 'kysely';

import type { Database } from '../schema';

/** Reads both tables in full, so it is not for a query hook. */
export async function measureHistory(
  database: Database,
): Promise<{ messageCount: number; mediaBytes: number }> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM messages)`.as('messageCount'),
      sql<number>`(SELECT total(sizeBytes) FROM attachments)`.as('mediaBytes'),
    ])
    .executeTakeFirstOrThrow();
}
