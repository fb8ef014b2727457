import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findThread } from '../../database/threads/get-threads';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useServices } from '../data/services-context';
import { CheckInForm } from './check-in-form';

/** The `threadId` parameter preselects the recipient, unless that thread is a group or unreadable. */
export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const threadId = Number(useLocalSearchParams<{ threadId?: string }>().threadId);
  const { data: thread, isPending } = useQuery({
    queryKey: ['checkInThread', threadId],
    queryFn: () => findThread(database, threadId),
  });

  if (isPending) {
    return (
      <Screen title={t('attachments.sources.checkIn')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <CheckInForm
      originThreadId={threadId}
      initialRecipient={thread?.kind === 'group' ? undefined : thread?.participants[0]}
    />
  );
}
