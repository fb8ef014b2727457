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
}
