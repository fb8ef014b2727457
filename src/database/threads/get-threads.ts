import { sql, type Selectable } from 'kysely';

import type { SenderRule } from '../../domain/threads/sender-rule';
import { toParticipants, toSenderKeys, type Thread } from '../../domain/threads/thread';
import { getContacts } from '../contacts';
import { selectValues } from '../json-parameters';
import type { Database, ThreadsTable } from '../schema';

export async function findThread(database: Database, threadId: number): Promise<Thread | null> {
  const threads = await getThreads(database, [threadId]);
  return threads.get(threadId) ?? null;
}

export async function getThreads(
  database: Database,
  threadIds: number[],
): Promise<Map<number, Thread>> {
  const rows = await database
    .selectFrom('threads')
    .selectAll()
    .where('id', 'in', selectValues(threadIds))
    .execute();
  const threads = await toThreads(database, rows);
  return new Map(threads.map((thread) => [thread.id, thread]));
}

/** Adds the participants' contacts to `rows`, keeping their order. */
export async function toThreads(
  database: Database,
  rows: Selectable<ThreadsTable>[],
): Promise<Thread[]> {
  const senderKeys = rows.flatMap((row) => toSenderKeys(row.participantsKey));
  const contacts = await getContacts(database, senderKeys);
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    participantsKey: row.participantsKey,
    participants: toParticipants(row.participantsKey, contacts),
    category: row.category,
    categorySource: row.categorySource,
    name: row.name,
    subId: row.subId,
    unreadCount: row.unreadCount,
    isPinned: row.isPinned === 1,
    isStarred: row.isStarred === 1,
    isMuted: row.isMuted === 1,
    isArchived: row.isArchived === 1,
  }));
}

/** Lists the threads, groups included, in which one of `senderKeys` takes part. */
export async function listSenderThreadIds(
  database: Database,
  senderKeys: string[],
): Promise<number[]> {
  const rows = await database
    .selectFrom('threads')
    .select(['id', 'participantsKey'])
    .where((builder) =>
      builder('participantsKey', 'in', selectValues(senderKeys)).or('kind', '=', sql.lit('group')),
    )
    .execute();
  const senderKeySet = new Set(senderKeys);
  return rows
    .filter((row) => toSenderKeys(row.participantsKey).some((key) => senderKeySet.has(key)))
    .map(({ id }) => id);
}

export async function listMutedParticipantsKeys(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('threads')
    .select('participantsKey')
    .where('isMuted', '=', sql.lit(1))
    .execute();
  return rows.map(({ participantsKey }) => participantsKey);
}

/** Lists the threads that `rule` has filed. */
export async function listRuleThreadIds(database: Database, rule: SenderRule): Promise<number[]> {
  const rows = await database
    .selectFrom('threads')
    .select('id')
    .where('participantsKey', '=', rule.senderKey)
    .where('category', '=', rule.category)
    .execute();
  return rows.map(({ id }) => id);
}
