import { zip } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Category } from '../../domain/classification/category';
import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import type { Message, MessageContent } from '../../domain/messages/message';
import type { Thread } from '../../domain/threads/thread';
import { getDrafts } from '../drafts';
import { toFlag, type Flag } from '../flag';
import { listMessages } from '../messages/get-messages';
import type { Database, Schema } from '../schema';
import { getMessageEntries } from '../spending/ledger';
import { toThreads } from './get-threads';

export type ThreadSubset = 'all' | 'unread' | 'starred';

export type ThreadFilter = {
  categories: readonly Category[];
  location: 'inbox' | 'archive' | 'any';
  subset: ThreadSubset;
};

/** What a row of a thread list shows. */
export type ThreadSummary = {
  thread: Thread;
  lastActivityAtMs: number;
  lastMessage: Message | null;
  /** The transaction that `lastMessage` reports. */
  ledgerEntry: LedgerEntry | null;
  draft: MessageContent | null;
};

/** The sort key of the last row of a page. */
export type ThreadCursor = { isPinned: boolean; lastActivityAtMs: number; threadId: number };

export type ThreadPage = { summaries: ThreadSummary[]; nextCursor: ThreadCursor | null };

export const THREAD_PAGE_SIZE = 30;

// 'any' lists both values because isArchived is the first column of every thread index.
const ARCHIVE_FLAGS: Record<ThreadFilter['location'], Flag[]> = {
  inbox: [0],
  archive: [1],
  any: [0, 1],
};

/** Lists the threads after `cursor`: pinned first, then by newest activity. */
export async function listThreadPage(
  database: Database,
  filter: ThreadFilter,
  cursor: ThreadCursor | null,
): Promise<ThreadPage> {
  let query = selectThreads(database, filter)
    .selectAll()
    .$narrowType<{ lastActivityAtMs: number }>()
    .orderBy('isPinned', 'desc')
    .orderBy('lastActivityAtMs', 'desc')
    .orderBy('id', 'desc')
    .limit(THREAD_PAGE_SIZE);
  if (cursor !== null) {
    query = query.where(
      sql<boolean>`(isPinned, lastActivityAtMs, id) <
        (${toFlag(cursor.isPinned)}, ${cursor.lastActivityAtMs}, ${cursor.threadId})`,
    );
  }
  const rows = await query.execute();
  const lastMessageIds = rows.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const [threads, lastMessages, ledgerEntries, drafts] = await Promise.all([
    toThreads(database, rows),
    listMessages(database, lastMessageIds),
    getMessageEntries(database, lastMessageIds),
    getDrafts(
      database,
      rows.map(({ id }) => id),
    ),
  ]);

  const summaries = zip(rows, threads).map(([{ lastActivityAtMs, lastMessageId }, thread]) => ({
    thread,
    lastActivityAtMs,
    lastMessage: lastMessages.find(({ id }) => id === lastMessageId) ?? null,
    ledgerEntry: lastMessageId === null ? null : (ledgerEntries.get(lastMessageId) ?? null),
    draft: drafts.get(thread.id) ?? null,
  }));
  const lastSummary = summaries[THREAD_PAGE_SIZE - 1];
  return { summaries, nextCursor: lastSummary === undefined ? null : toCursor(lastSummary) };
}

export async function listThreadIds(database: Database, filter: ThreadFilter): Promise<number[]> {
  const rows = await selectThreads(database, filter).select('id').execute();
  return rows.map(({ id }) => id);
}

export function selectThreads(
  database: Database,
  { categories, location, subset }: ThreadFilter,
): SelectQueryBuilder<Schema, 'threads', object> {
  return database
    .selectFrom('threads')
    .where('isArchived', 'in', ARCHIVE_FLAGS[location])
    .where('category', 'in', categories)
    .where('lastActivityAtMs', 'is not', null)
    .$if(subset === 'unread', (query) => query.where('unreadCount', '>', sql.lit(0)))
    .$if(subset === 'starred', (query) => query.where('isStarred', '=', sql.lit(1)));
}

function toCursor({ thread, lastActivityAtMs }: ThreadSummary): ThreadCursor {
  return { isPinned: thread.isPinned, lastActivityAtMs, threadId: thread.id };
}
