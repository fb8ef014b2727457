import archiveIcon from '@iconify-icons/material-symbols/archive-outline-rounded';
import blockIcon from '@iconify-icons/material-symbols/block-outline';
import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import moveIcon from '@iconify-icons/material-symbols/drive-file-move-outline-rounded';
import groupIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import muteIcon from '@iconify-icons/material-symbols/notifications-off-outline-rounded';
import unmuteIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import unarchiveIcon from '@iconify-icons/material-symbols/unarchive-outline-rounded';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import type { Thread } from '../../domain/threads/thread';
import { navigateBack } from '../../ui/app-bar';
import type { MenuItem } from '../../ui/overflow-menu';
import type { ThreadActions } from '../thread-actions/use-thread-actions';

export function listMenuItems(thread: Thread, actions: ThreadActions, t: TFunction): MenuItem[] {
  const { isArchived, isMuted } = thread;
  const isBlocked = thread.categorySource === 'blocked';

  function toggleArchived(): void {
    actions.setArchived([thread], !isArchived);
    if (!isArchived) {
      navigateBack();
    }
  }

  return compact([
    thread.kind === 'group' && {
      icon: groupIcon,
      label: t('thread.menu.groupInfo'),
      onPress: () => router.push(`/group/${thread.id}`),
    },
    {
      icon: isMuted ? unmuteIcon : muteIcon,
      label: isMuted ? t('thread.menu.unmute') : t('thread.menu.mute'),
      onPress: () => actions.setFlags([thread], { isMuted: !isMuted }),
    },
    { icon: moveIcon, label: t('thread.menu.move'), onPress: () => actions.chooseCategory(thread) },
    {
      icon: isArchived ? unarchiveIcon : archiveIcon,
      label: isArchived ? t('thread.menu.unarchive') : t('thread.menu.archive'),
      onPress: toggleArchived,
    },
    {
      icon: blockIcon,
      label: isBlocked ? t('thread.menu.unblock') : t('thread.spam.blockAndReport'),
      onPress: () => (isBlocked ? actions.unblockThread(thread) : actions.blockThread(thread)),
    },
    {
      icon: deleteIcon,
      label: t('common.delete'),
      isDanger: true,
      onPress: () => actions.deleteThreads([thread]),
    },
  ]);
}
