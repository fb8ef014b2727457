import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  getMessagePage,
  type MessagePage,
  type PageRange,
} from '../../database/messages/get-message-page';
import type { Database } from '../../database/schema';
import { getMessageEntries } from '../../database/spending/ledger';
import { getMessageLayout, type MessageLayout } from '../../domain/messages/get-message-layout';
import type { Message } from '../../domain/messages/message';
import { applyReactions, type WithReactions } from '../../domain/reactions/apply-reactions';
import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import { useServices } from '../data/services-context';
import { MAX_PAGE_COUNT } from '../data/use-page-loaders';

type MessageWithEntry = Message & { entry: LedgerEntry | null };

type Page = Omit<MessagePage, 'messages'> & { messages: MessageWithEntry[] };

export type ThreadMessage = WithReactions<MessageWithEntry> & { layout: MessageLayout };

const PAGE_SIZE = 50;

/**
 * Loads the messages around `anchorId`, or the newest when it is null. `data` is oldest first. The
 * "next" page is the older one, so that a refetch starts at the newest and includes new messages.
 */
export function useThreadMessages(
  threadId: number,
  anchorId: number | null,
): UseInfiniteQueryResult<ThreadMessage[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: getMessagesQueryKey(threadId, anchorId),
    queryFn: ({ pageParam }) => loadPage(database, threadId, pageParam),
    initialPageParam: {
      boundaryId: anchorId ?? Number.MAX_SAFE_INTEGER,
      olderCount: PAGE_SIZE,
      newerCount: PAGE_SIZE,
    },
    getNextPageParam: ({ olderBoundaryId: boundaryId }) =>
      boundaryId === null ? null : { boundaryId, olderCount: PAGE_SIZE, newerCount: 0 },
    getPreviousPageParam: ({ newerBoundaryId: boundaryId }) =>
      boundaryId === null ? null : { boundaryId, olderCount: 0, newerCount: PAGE_SIZE },
    maxPages: MAX_PAGE_COUNT,
    select: joinPages,
    gcTime: 0, // The cached pages may no longer include the anchor.
  });
}

export function getMessagesQueryKey(threadId: number, anchorId: number | null): QueryKey {
  return ['threadMessages', threadId, anchorId];
}

async function loadPage(database: Database, threadId: number, range: PageRange): Promise<Page> {
  const page = await getMessagePage(database, threadId, range);
  const entries = await getMessageEntries(
    database,
    page.messages.map(({ id }) => id),
  );
  return {
    ...page,
    messages: page.messages.map((message) => ({
      ...message,
      entry: entries.get(message.id) ?? null,
    })),
  };
}

function joinPages({ pages }: InfiniteData<Page>): ThreadMessage[] {
  const messages = applyReactions(pages.toReversed().flatMap((page) => page.messages));
  return messages.map((message, index) => ({
    ...message,
    layout: getMessageLayout(messages[index - 1], message, messages[index + 1]),
  }));
}
