import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { ContentCategory } from '../../domain/classification/category';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import type { Participants } from '../../domain/threads/resolve-participants';
import { resolveThreadCategory } from '../../domain/threads/resolve-thread-category';
import { hasThreadPerCategory } from '../../domain/threads/thread';
import { insertRows } from '../json-parameters';
import type { Database } from '../schema';
import type { SenderContext } from '../sender-context';

/** Identifies a thread. A null `sorting` accepts the participants' most recent thread. */
export type ThreadRoute = Participants & { sorting: MessageSorting | null };

/** `contentCategory` is null for an outgoing message. */
export function resolveRoute(
  { participantsKey, kind }: Participants,
  contentCategory: ContentCategory | null,
  { findRule, isContact }: SenderContext,
): ThreadRoute {
  if (contentCategory === null || !hasThreadPerCategory(kind)) {
    return { participantsKey, kind, sorting: null };
  }
  const sorting = resolveThreadCategory({
    rule: findRule(participantsKey, contentCategory),
    hasContact: isContact(participantsKey),
    isStartedByUser: false,
    hasReply: false,
    messageCategories: [contentCategory],
  });
  return { participantsKey, kind, sorting };
}

/** Resolves to the thread id of each of `routes`, after creating the threads that are missing. */
export async function getOrCreateThreadIds(
  database: Database,
  routes: ThreadRoute[],
): Promise<number[]> {
  const existingIds = await findThreadIds(database, routes);
  const missingRoutes = routes.filter((_route, index) => existingIds[index] === null);
  await insertThreads(database, missingRoutes);
  const createdIds = await findThreadIds(database, missingRoutes);
  return existingIds.map((threadId) => threadId ?? createdIds.shift()!);
}

export async function getOrCreateThreadId(database: Database, route: ThreadRoute): Promise<number> {
  const [threadId] = await getOrCreateThreadIds(database, [route]);
  return threadId!;
}

async function findThreadIds(
  database: Database,
  routes: ThreadRoute[],
): Promise<(number | null)[]> {
  if (routes.length === 0) {
    return [];
  }
  const tuples = routes.map((route) => [
    route.participantsKey,
    route.kind,
    route.sorting?.category,
  ]);
  // The same digits can be a short code in one SIM's country and a phone number in another's.
  const { rows } = await sql<{ threadIds: string }>`
    WITH route (participantsKey, kind, category) AS (
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(${JSON.stringify(tuples)}))
    SELECT json_group_array(CASE
      WHEN route.kind = 'phoneNumber' THEN (
        SELECT id FROM threads WHERE participantsKey = route.participantsKey AND kind = 'phoneNumber')
      WHEN route.category IS NOT NULL THEN (
        SELECT id FROM threads WHERE participantsKey = route.participantsKey AND category = route.category)
      ELSE (
        SELECT id FROM threads WHERE participantsKey = route.participantsKey ORDER BY lastMessageId DESC)
    END) AS threadIds
    FROM route
  `.execute(database);
  return JSON.parse(rows[0]!.threadIds);
}

async function insertThreads(database: Database, routes: ThreadRoute[]): Promise<void> {
  // A reply joins the thread of the message that it answers instead of getting its own.
  const sortedKeys = new Set(
    routes.filter((route) => route.sorting !== null).map((route) => route.participantsKey),
  );
  const rows = routes
    .filter(
      ({ participantsKey, kind, sorting }) =>
        sorting !== null || !hasThreadPerCategory(kind) || !sortedKeys.has(participantsKey),
    )
    .map(({ participantsKey, kind, sorting }) => ({
      participantsKey,
      kind,
      category: sorting?.category ?? 'unknown',
      categorySource: sorting?.source ?? 'content',
    }));
  const uniqueRows = uniqBy(rows, (row) =>
    [hasThreadPerCategory(row.kind), row.category, row.participantsKey].join(),
  );
  await insertRows(database, 'threads', uniqueRows);
}
