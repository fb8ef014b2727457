import { sql, type RawBuilder } from 'kysely';

import type { FactSource } from '../../domain/ledger/ledger-entry';
import { selectValues } from '../json-parameters';
import { getFirstMessageId } from '../messages/allocate-message-ids';
import type { Database } from '../schema';
import type { SpendingSchema } from './spending-schema';

/** A time range, without its end, or a list of message ids. */
export type FactFilter = { startMs: number; endMs: number } | number[];

type FactTable = 'transactions' | 'transactionCorrections' | 'bills' | 'parcels';

/** Facts do not count when they come from Spam, or from a person not moved to Transactions. */
const IS_TRUSTED_SOURCE = sql`
  messages.isBlocked = 0 AND threads.category != 'spam' AND (
    threads.kind IN ('header', 'shortCode')
    OR (threads.categorySource = 'moved' AND threads.category = 'transactions')
    OR (threads.categorySource IN ('content', 'moved') AND threads.kind != 'group'
      AND threads.participantsKey NOT IN (SELECT senderKey FROM contacts))
  )`;

/** Lists a table's rows with their messages, oldest first. A correction counts from any source. */
export async function listFacts<Table extends FactTable>(
  database: Database,
  table: Table,
  filter: FactFilter,
): Promise<(SpendingSchema[Table] & FactSource)[]> {
  const { rows } = await sql<SpendingSchema[Table] & FactSource>`
    SELECT facts.*, threadId, coalesce(senderKey, '') AS senderKey, dateMs AS occurredAtMs
    FROM ${sql.table(table)} AS facts
    CROSS JOIN messages ON messages.id = messageId
    CROSS JOIN threads ON threads.id = threadId
    WHERE ${toCondition(filter)} AND ${table === 'transactionCorrections' ? sql`TRUE` : IS_TRUSTED_SOURCE}
    ORDER BY messageId
  `.execute(database);
  return rows;
}

function toCondition(filter: FactFilter): RawBuilder<boolean> {
  return Array.isArray(filter)
    ? sql`messageId IN ${selectValues(filter)}`
    : sql`messageId >= ${getFirstMessageId(filter.startMs)}
        AND messageId < ${getFirstMessageId(filter.endMs)}`;
}
