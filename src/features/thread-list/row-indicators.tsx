import blockedIcon from '@iconify-icons/material-symbols/block-outline';
import pinnedIcon from '@iconify-icons/material-symbols/keep-rounded';
import mutedIcon from '@iconify-icons/material-symbols/notifications-off-rounded';
import starredIcon from '@iconify-icons/material-symbols/star-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '../../domain/threads/thread';
import { CountBadge } from '../../ui/badges';
import { Icon, type IconSource } from '../../ui/icon';

type Props = { thread: Thread; isStarHidden: boolean };

export function RowIndicators({ thread, isStarHidden }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {thread.categorySource === 'blocked' && (
        <StatusIcon icon={blockedIcon} label={t('inbox.row.blocked')} />
      )}
      {thread.isMuted && <StatusIcon icon={mutedIcon} label={t('inbox.row.muted')} />}
      {thread.isStarred && !isStarHidden && (
        <StatusIcon icon={starredIcon} label={t('inbox.row.starred')} />
      )}
      {thread.isPinned && <StatusIcon icon={pinnedIcon} label={t('inbox.row.pinned')} />}
      {thread.unreadCount > 0 && (
        <View role="img" aria-label={t('inbox.row.unread', { count: thread.unreadCount })}>
          <CountBadge count={thread.unreadCount} />
        </View>
      )}
    </>
  );
}

function StatusIcon({ icon, label }: { icon: IconSource; label: string }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon source={icon} size={18} color="onSurfaceVariant" />
    </View>
  );
}
