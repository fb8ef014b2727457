import { sql } from 'kysely';

import type { NewSystemMessage } from '../../domain/messages/system-message';
import { toIndexedText } from '../../domain/search/to-search-text';
import { insertRows } from '../json-parameters';
import type { Database } from '../schema';

/** Adds the result of `allocateMessageIds` to the search index. */
export async function indexMessages(
  database: Database,
  allocations: { id: number; message: { source: NewSystemMessage } }[],
): Promise<void> {
  const rows = allocations.map(({ id, message }) => ({
    rowid: id,
    text: toIndexedText(message.source),
  }));
  await insertRows(database, 'messageSearch', rows);
  // A savepoint makes FTS5 write and merge its segments now. It would otherwise do so in the commit,
  // when JavaScript has nothing left to do but wait.
  await sql`SAVEPOINT flushSearchIndex`.execute(database);
  await sql`RELEASE flushSearchIndex`.execute(database);
}
