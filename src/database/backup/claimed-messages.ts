import { sql } from 'kysely';

import { SECOND_MS } from '../../domain/time/durations';
import { insertRows, selectValues } from '../json-parameters';
import { getFirstMessageId } from '../messages/allocate-message-ids';
import type { Database } from '../schema';
import { listMessagesById, type StoredMessage } from './stored-messages';

/** Lists the unclaimed messages that are in the same second as one of `datesMs`. */
export async function listUnclaimedMessages(
  database: Database,
  datesMs: number[],
): Promise<StoredMessage[]> {
  const firstIds = new Set(
    datesMs.map((dateMs) => getFirstMessageId(dateMs - (dateMs % SECOND_MS))),
  );
  const { rows } = await sql<{ id: number }>`
    SELECT messages.id FROM ${selectValues([...firstIds])} AS firstIds
    CROSS JOIN messages
      ON messages.id >= firstIds.value AND messages.id < firstIds.value + ${getFirstMessageId(SECOND_MS)}
    WHERE NOT EXISTS (SELECT 1 FROM claimedMessages WHERE messageId = messages.id)
  `.execute(database);
  return listMessagesById(
    database,
    rows.map(({ id }) => id),
  );
}

export function claimMessages(database: Database, messageIds: number[]): Promise<void> {
  return insertRows(
    database,
    'claimedMessages',
    messageIds.map((messageId) => ({ messageId })),
  );
}

export async function clearClaims(database: Database): Promise<void> {
  await database.deleteFrom('claimedMessages').execute();
}
