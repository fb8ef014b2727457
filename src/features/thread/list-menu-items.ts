import blockIcon from '@iconify-icons/material-symbols/block-outline';
import moveIcon from '@iconify-icons/material-symbols/drive-file-move-outline-rounded';
import groupIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import type { Thread } from '../../domain/threads/thread';
import { navigateBack } from '../../ui/navigate-back';
import type { MenuItem } from '../../ui/overflow-menu';
import { createThreadCommands } from '../thread-actions/thread-commands';
import type { ThreadActions } from '../thread-actions/use-thread-actions';

export function listMenuItems(thread: Thread, actions: ThreadActions, t: TFunction): MenuItem[] {
  const commands = createThreadCommands([thread], actions, t);
  const isBlocked = thread.categorySource === 'blocked';

  function toggleArchived(): void {
    commands.archive.onPress();
    if (!thread.isArchived) {
      navigateBack();
    }
  }

  return compact([
    thread.kind === 'group' && {
      icon: groupIcon,
      label: t('thread.menu.groupInfo'),
      onPress: () => router.push(`/group/${thread.id}`),
    },
    commands.mute,
    { icon: moveIcon, label: t('thread.menu.move'), onPress: () => actions.chooseCategory(thread) },
    { ...commands.archive, onPress: toggleArchived },
    {
      icon: blockIcon,
      label: isBlocked ? t('blocking.unblock') : t('thread.spam.blockAndReport'),
      isDanger: !isBlocked,
      onPress: () => (isBlocked ? actions.unblockThread(thread) : actions.blockThread(thread)),
    },
    { ...commands.delete, isDanger: true },
  ]);
}
