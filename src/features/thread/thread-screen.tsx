import missingIcon from '@iconify-icons/material-symbols/chat-error-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { Skeleton } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useIdParameter } from '../data/use-id-parameter';
import { useThread } from '../data/use-thread';
import { Conversation } from './conversation';
import { MessagesSkeleton } from './messages-skeleton';

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const threadId = useIdParameter('threadId');
  const messageId = useIdParameter('messageId');
  const { data: thread, isError, refetch } = useThread(threadId);

  if (thread) {
    return <Conversation key={`${threadId}:${messageId}`} thread={thread} messageId={messageId} />;
  }
  if (thread === null) {
    return (
      <Screen>
        <EmptyState
          icon={missingIcon}
          title={t('thread.missing.title')}
          message={t('thread.missing.message')}
          action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  if (isError) {
    return (
      <Screen>
        <ErrorState message={t('thread.loadFailed')} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen avatar={<Skeleton width={40} height={40} />}>
      <MessagesSkeleton />
    </Screen>
  );
}
