import { sql } from 'kysely';

import type { Database } from './schema';

/** Bounds the wait, so that a screen that keeps reading cannot stop the work altogether. */
const MAX_TURN_COUNT = 50;

const statementCounts = new WeakMap<Database, number>();

export function countStatement(database: Database): void {
  statementCounts.set(database, (statementCounts.get(database) ?? 0) + 1);
}

/**
 * Call it between the batches of long work. Callers take turns on the connection, so without it each
 * of a screen's or a send's consecutive queries would wait for a whole batch.
 */
export async function waitUntilIdle(database: Database): Promise<void> {
  for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount++) {
    const previousCount = statementCounts.get(database) ?? 0;
    await sql`SELECT 1`.execute(database);
    if (statementCounts.get(database) === previousCount + 1) {
      return;
    }
  }
}
