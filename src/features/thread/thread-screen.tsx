import missingIcon from '@iconify-icons/material-symbols/chat-error-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findThread } from '../../database/threads/get-threads';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { Screen } from '../../ui/screen';
import { useServices } from '../data/services-context';
import { Conversation } from './conversation';
import { MessagesSkeleton } from './messages-skeleton';

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const parameters = useLocalSearchParams<{ threadId: string; messageId?: string }>();
  const threadId = parseId(parameters.threadId);
  const messageId = parseId(parameters.messageId);
  const {
    data: thread,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => (threadId === null ? null : findThread(database, threadId)),
  });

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
  return (
    <Screen>
      {isError ? (
        <ErrorState message={t('thread.loadFailed')} onRetry={refetch} />
      ) : (
        <MessagesSkeleton />
      )}
    </Screen>
  );
}

function parseId(parameter: string | undefined): number | null {
  return parameter !== undefined && /^\d{1,16}$/.test(parameter) ? Number(parameter) : null;
}
