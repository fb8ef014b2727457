import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, SkeletonForm } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useIdParameter } from '../data/use-id-parameter';
import { useThread } from '../data/use-thread';
import { CheckInForm } from './check-in-form';

/** The `threadId` parameter preselects the recipient, unless that thread is a group or unreadable. */
export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const threadId = useIdParameter('threadId');
  const { data: thread, isPending } = useThread(threadId);

  if (isPending) {
    return (
      <Screen title={t('attachments.sources.checkIn')}>
        <LoadingState>
          <SkeletonForm />
        </LoadingState>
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
