import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findNewestScam } from '../../database/messages/newest-messages';
import type { Message } from '../../domain/messages/message';
import { hasThreadPerCategory, type Thread } from '../../domain/threads/thread';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { Text } from '../../ui/text';
import { useServices } from '../data/services-context';
import type { ThreadActions } from '../thread-actions/use-thread-actions';
import { ReasonList } from './reason-list';
import { ThreadBanner } from './thread-banner';

type Props = { thread: Thread; actions: ThreadActions };

export function SpamBanner({ thread, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data: scam = null, isPending } = useQuery({
    queryKey: ['newestScam', thread.id],
    queryFn: () => findNewestScam(database, thread.id),
  });
  if (isPending) {
    return null;
  }

  function moveOutOfSpam(): void {
    if (hasThreadPerCategory(thread.kind)) {
      actions.chooseCategory(thread);
    } else {
      actions.moveThread(
        thread,
        thread.participants.some(({ contact }) => contact !== null) ? 'people' : 'unknown',
      );
    }
  }

  if (thread.categorySource === 'blocked') {
    return (
      <ThreadBanner
        tone="error"
        icon={CATEGORY_ICONS.spam.filled}
        title={t('thread.spam.blocked')}
        action={{ label: t('blocking.unblock'), onPress: () => actions.unblockThread(thread) }}
      >
        <Text variant="bodySmall" color="onErrorContainer">
          {t('thread.spam.blockedEffect')}
        </Text>
      </ThreadBanner>
    );
  }
  return (
    <ThreadBanner
      tone="error"
      icon={CATEGORY_ICONS.spam.filled}
      title={t(`thread.spam.${getSpamCause(thread, scam)}`)}
      action={{
        label: t('thread.spam.blockAndReport'),
        onPress: () => actions.blockThread(thread),
      }}
      secondaryAction={{ label: t('thread.spam.notSpam'), onPress: moveOutOfSpam }}
    >
      {scam && <ReasonList message={scam} color="onErrorContainer" maxCount={3} />}
    </ThreadBanner>
  );
}

function getSpamCause(thread: Thread, scam: Message | null): 'scam' | 'moved' | 'filtered' {
  if (scam !== null && !scam.reasons.includes('blockedPhrase')) {
    return 'scam';
  }
  return thread.categorySource === 'moved' ? 'moved' : 'filtered';
}
