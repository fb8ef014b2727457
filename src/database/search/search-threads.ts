import { sql } from 'kysely';

import { containsAllTerms, toSearchText } from '../../domain/search/to-search-text';
import { BUSINESSES } from '../../domain/senders/directory';
import type { Thread } from '../../domain/threads/thread';
import { getContacts } from '../contacts';
import { selectValues } from '../json-parameters';
import type { Database } from '../schema';
import { listSenderThreadIds, toThreads } from '../threads/get-threads';
import type { SearchFilter } from './search-messages';

const NUMBER_FORMATTING_PATTERN = /[()-]/g;

/** A shorter part of a number or header matches nearly every thread. */
const MIN_ADDRESS_LENGTH = 3;

/** Lists the most recent threads whose contact, business, group name or address matches. */
export async function searchThreads(
  database: Database,
  { terms, categories, isStarred }: SearchFilter,
  limit: number,
): Promise<Thread[]> {
  const threadIds = await listNamedThreadIds(database, terms);
  const address = terms.join('').replace(NUMBER_FORMATTING_PATTERN, '');
  const hasAddress =
    address.length < MIN_ADDRESS_LENGTH
      ? sql<boolean>`FALSE`
      : sql<boolean>`instr(lower(participantsKey), ${address})`;
  const rows = await database
    .selectFrom('threads')
    .selectAll()
    .where((builder) => builder('id', 'in', selectValues(threadIds)).or(hasAddress))
    .where('lastActivityAtMs', 'is not', null)
    .$if(categories !== null, (query) => query.where('category', 'in', categories ?? []))
    .$if(isStarred, (query) => query.where('isStarred', '=', 1))
    .orderBy('lastActivityAtMs', 'desc')
    .limit(limit)
    .execute();
  return toThreads(database, rows);
}

async function listNamedThreadIds(database: Database, terms: string[]): Promise<number[]> {
  const isMatch = ({ name }: { name: string | null }): boolean =>
    containsAllTerms(toSearchText(name ?? ''), terms);
  const contactKeys = [...(await getContacts(database))]
    .filter(([, contact]) => isMatch(contact))
    .map(([senderKey]) => senderKey);
  const businessKeys = BUSINESSES.filter(isMatch).flatMap(({ senderKeys }) => senderKeys);
  const namedGroups = await database
    .selectFrom('threads')
    .select(['id', 'name'])
    .where('kind', '=', sql.lit('group'))
    .execute();
  return [
    ...(await listSenderThreadIds(database, [...contactKeys, ...businessKeys])),
    ...namedGroups.filter(isMatch).map(({ id }) => id),
  ];
}
