import type { Contact } from '../domain/threads/thread';
import { insertRows, selectValues } from './json-parameters';
import type { Database } from './schema';

/** Maps each of `senderKeys` that is a contact, or every contact, by its `senderKey`. */
export async function getContacts(
  database: Database,
  senderKeys?: string[],
): Promise<Map<string, Contact>> {
  let query = database.selectFrom('contacts').selectAll();
  if (senderKeys !== undefined) {
    query = query.where('senderKey', 'in', selectValues(senderKeys));
  }
  const rows = await query.execute();
  return new Map(rows.map(({ senderKey, ...contact }) => [senderKey, contact]));
}

/** Sets each of `senderKeys` to its entry in `contacts`, and deletes those that have none. */
export async function replaceContacts(
  database: Database,
  senderKeys: string[],
  contacts: Map<string, Contact>,
): Promise<void> {
  await database
    .deleteFrom('contacts')
    .where('senderKey', 'in', selectValues(senderKeys))
    .execute();
  const rows = senderKeys.flatMap((senderKey) => {
    const contact = contacts.get(senderKey);
    return contact === undefined ? [] : [{ senderKey, ...contact }];
  });
  await insertRows(database, 'contacts', rows);
}
