import chatIcon from '@iconify-icons/material-symbols/chat-rounded';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { listThreadSchedules } from '../../database/schedules';
import type { Thread } from '../../domain/threads/thread';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { useServices } from '../data/services-context';
import { usePageLoaders } from '../data/use-page-loaders';
import { MessageList } from './message-list';
import { MessagesSkeleton } from './messages-skeleton';
import { getMessagesQueryKey, useThreadMessages } from './use-thread-messages';

export type MessageHistoryHandle = { showLatest(): void };

type Props = { ref: Ref<MessageHistoryHandle>; thread: Thread; initialAnchorId: number | null };

export function MessageHistory({ ref, thread, initialAnchorId }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const queryClient = useQueryClient();
  const listRef = useRef<LegendListRef>(null);
  const [anchorId, setAnchorId] = useState(initialAnchorId);
  const query = useThreadMessages(thread.id, anchorId);
  const pageLoaders = usePageLoaders(getMessagesQueryKey(thread.id, anchorId), query);
  const { data: schedules = [] } = useQuery({
    queryKey: ['schedules', thread.id],
    queryFn: () => listThreadSchedules(database, thread.id),
  });

  function showLatest(scrollOptions: { animated: boolean }): void {
    if (query.hasPreviousPage) {
      setAnchorId(null);
      void queryClient.resetQueries({ queryKey: getMessagesQueryKey(thread.id, null) });
    } else {
      void listRef.current?.scrollToEnd(scrollOptions);
    }
  }
  // A send resizes the previous row. During an animated scroll, that leaves every row offset.
  useImperativeHandle(ref, () => ({ showLatest: () => showLatest({ animated: false }) }));

  if (query.isPending) {
    return <MessagesSkeleton />;
  }
  if (query.isError) {
    return <ErrorState message={t('thread.loadFailed')} onRetry={query.refetch} />;
  }
  if (query.data.length === 0 && schedules.length === 0) {
    return (
      <EmptyState
        icon={chatIcon}
        title={t('thread.empty.title')}
        message={t('thread.empty.message')}
      />
    );
  }
  return (
    <MessageList
      key={anchorId}
      listRef={listRef}
      thread={thread}
      messages={query.data}
      schedules={schedules}
      anchorId={anchorId}
      hasNewerMessages={query.hasPreviousPage}
      onOldestReached={pageLoaders.loadNextPage}
      onNewestReached={pageLoaders.loadPreviousPage}
      onShowLatest={() => showLatest({ animated: true })}
    />
  );
}
