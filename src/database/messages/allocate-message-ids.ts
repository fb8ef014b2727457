import { clamp } from 'es-toolkit';
import { sql } from 'kysely';

import { MAX_DATE_MS } from '../../domain/messages/correct-date-unit';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

const IDS_PER_MILLISECOND = 1000;

/** The lowest id that a message of `dateMs` can have. A time range is therefore an id range. */
export function getFirstMessageId(dateMs: number): number {
  return clamp(dateMs, 0, MAX_DATE_MS) * IDS_PER_MILLISECOND;
}

/** Pairs each message with an unused id, in ascending order. Equal dates keep their order. */
export async function allocateMessageIds<Message extends { source: { dateMs: number } }>(
  database: Database,
  messages: Message[],
): Promise<{ id: number; message: Message }[]> {
  const sortedMessages = [...messages].sort(
    (first, second) => first.source.dateMs - second.source.dateMs,
  );
  const firstIds = sortedMessages.map(({ source }) => getFirstMessageId(source.dateMs));
  const usedRows = await database
    .selectFrom('messages')
    .select('id')
    .where('id', 'in', selectValues(firstIds))
    .execute();
  const usedIds = new Set(usedRows.map(({ id }) => id));

  const allocations = [];
  let previousId = -1;
  for (const message of sortedMessages) {
    let id = getFirstMessageId(message.source.dateMs);
    if (id <= previousId || usedIds.has(id)) {
      id = await findUnusedId(database, Math.max(id, previousId + 1));
    }
    allocations.push({ id, message });
    previousId = id;
  }
  return allocations;
}

async function findUnusedId(database: Database, minimumId: number): Promise<number> {
  const { rows } = await sql<{ id: number }>`
    WITH RECURSIVE candidates (id) AS (
      SELECT CAST(${minimumId} AS INTEGER)
      UNION ALL SELECT id + 1 FROM candidates JOIN messages USING (id)
    )
    SELECT max(id) AS id FROM candidates
  `.execute(database);
  return rows[0]?.id ?? minimumId;
}
