import { maxBy, uniqBy } from 'es-toolkit';

import type { ContentCategory } from '../../domain/classification/category';
import type { MessageSorting } from '../../domain/messages/message-sorting';
import type { Participants } from '../../domain/threads/resolve-participants';
import { resolveThreadCategory } from '../../domain/threads/resolve-thread-category';
import { hasThreadPerCategory, type Thread } from '../../domain/threads/thread';
import { insertRows, selectValues } from '../json-parameters';
import type { Database } from '../schema';
import type { SenderContext } from '../sender-context';

/** Identifies a thread. A null `sorting` accepts the participants' most recent thread. */
export type ThreadRoute = Participants & { sorting: MessageSorting | null };

type ThreadCandidate = Pick<Thread, 'id' | 'kind' | 'category'> & { lastMessageId: number | null };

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

/** Creates the threads that `routes` lack, and returns a lookup from a route to its thread's id. */
export async function createMissingThreads(
  database: Database,
  routes: ThreadRoute[],
): Promise<(route: ThreadRoute) => number> {
  const candidatesByKey = await listCandidates(database, routes);
  const findThread = ({
    participantsKey,
    kind,
    sorting,
  }: ThreadRoute): ThreadCandidate | undefined => {
    const candidates = candidatesByKey.get(participantsKey) ?? [];
    // The same digits can be a short code in one SIM's country and a phone number in another's.
    if (kind === 'phoneNumber') {
      return candidates.find((candidate) => candidate.kind === kind);
    }
    return sorting === null
      ? maxBy(candidates, ({ lastMessageId }) => lastMessageId ?? 0)
      : candidates.find(({ category }) => category === sorting.category);
  };

  const missingRoutes = routes.filter((route) => findThread(route) === undefined);
  if (missingRoutes.length > 0) {
    await insertThreads(database, missingRoutes);
    for (const [participantsKey, candidates] of await listCandidates(database, missingRoutes)) {
      candidatesByKey.set(participantsKey, candidates);
    }
  }

  return (route) => {
    const thread = findThread(route);
    if (thread === undefined) {
      throw new Error(`Route was not passed to createMissingThreads: kind=${route.kind}`);
    }
    return thread.id;
  };
}

export async function getOrCreateThreadId(database: Database, route: ThreadRoute): Promise<number> {
  const getThreadId = await createMissingThreads(database, [route]);
  return getThreadId(route);
}

async function listCandidates(
  database: Database,
  routes: ThreadRoute[],
): Promise<Map<string, ThreadCandidate[]>> {
  const participantsKeys = new Set(routes.map((route) => route.participantsKey));
  const rows = await database
    .selectFrom('threads')
    .select(['id', 'participantsKey', 'kind', 'category', 'lastMessageId'])
    .where('participantsKey', 'in', selectValues([...participantsKeys]))
    .execute();
  return Map.groupBy(rows, (row) => row.participantsKey);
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
