import { clamp, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { MAX_DATE_MS } from '../../domain/messages/correct-date-unit';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';

const IDS_PER_MILLISECOND = 1000;

/** The lowest id that a message of `dateMs` can have. A time range is therefore an id range. */
export function getFirstMessageId(dateMs: number): number {
  return clamp(dateMs, 0, MAX_DATE_MS) * IDS_PER_MILLISECOND;
}

/**
 * Pairs each message with an id, in ascending order. Equal dates keep their order. No other message
 * has ever had the id, so a screen, event or operation that holds a deleted id finds no message.
 */
export async function allocateMessageIds<Message extends { source: { dateMs: number } }>(
  database: Database,
  messages: Message[],
): Promise<{ id: number; message: Message }[]> {
  const sortedMessages = [...messages].sort(
    (first, second) => first.source.dateMs - second.source.dateMs,
  );
  const firstIds = sortedMessages.map(({ source }) => getFirstMessageId(source.dateMs));
  const usedIdCounts = await countUsedIds(database, uniq(firstIds));

  const allocations = [];
  let previousId = -1;
  for (const message of sortedMessages) {
    const firstId = getFirstMessageId(message.source.dateMs);
    let id = firstId + (usedIdCounts.get(firstId) ?? 0);
    if (id <= previousId) {
      id = await findUnusedId(database, previousId + 1);
    }
    allocations.push({ id, message });
    previousId = id;
  }
  return allocations;
}

/** Lets the message that `insertReplacement` inserts take `deletedId`. Call it in a transaction. */
export async function reuseMessageId(
  database: Database,
  deletedId: number,
  insertReplacement: () => Promise<void>,
): Promise<void> {
  await database.deleteFrom('reservedMessageIds').where('id', '=', deletedId).execute();
  await insertReplacement();
  await database.insertInto('reservedMessageIds').orIgnore().values({ id: deletedId }).execute();
}

async function findUnusedId(database: Database, minimumId: number): Promise<number> {
  const usedIdCounts = await countUsedIds(database, [minimumId]);
  return minimumId + (usedIdCounts.get(minimumId) ?? 0);
}

/** Counts the consecutive used or reserved ids from each of `startIds`. Omits the counts of 0. */
async function countUsedIds(database: Database, startIds: number[]): Promise<Map<number, number>> {
  const { rows } = await sql<{ startId: number; idCount: number }>`
    WITH RECURSIVE candidates (startId, id) AS (
      SELECT value, value FROM ${selectValues(startIds)}
      UNION ALL
      SELECT startId, id + 1 FROM candidates
      WHERE EXISTS (SELECT 1 FROM messages WHERE messages.id = candidates.id)
        OR EXISTS (SELECT 1 FROM reservedMessageIds WHERE reservedMessageIds.id = candidates.id)
    )
    SELECT startId, max(id) - startId AS idCount FROM candidates WHERE id > startId GROUP BY startId
  `.execute(database);
  return new Map(rows.map(({ startId, idCount }) => [startId, idCount]));
}
