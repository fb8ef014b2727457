import archiveIcon from '@iconify-icons/material-symbols/archive-outline-rounded';
import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import unpinIcon from '@iconify-icons/material-symbols/keep-off-outline-rounded';
import pinIcon from '@iconify-icons/material-symbols/keep-outline-rounded';
import readIcon from '@iconify-icons/material-symbols/mark-chat-read-outline-rounded';
import unreadIcon from '@iconify-icons/material-symbols/mark-chat-unread-outline-rounded';
import muteIcon from '@iconify-icons/material-symbols/notifications-off-outline-rounded';
import unmuteIcon from '@iconify-icons/material-symbols/notifications-outline-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import unstarIcon from '@iconify-icons/material-symbols/star-rounded';
import unarchiveIcon from '@iconify-icons/material-symbols/unarchive-outline-rounded';
import type { TFunction } from 'i18next';

import type { Thread } from '../../domain/threads/thread';
import type { Action } from '../../ui/action';
import type { IconSource } from '../../ui/icon';
import type { ThreadActions } from './use-thread-actions';

export type ThreadCommand = Action & { icon: IconSource };

export type ThreadCommandName = 'pin' | 'star' | 'mute' | 'archive' | 'read' | 'delete';

/** A command clears its flag when all of `threads` have it, and otherwise sets it. */
export function createThreadCommands(
  threads: Thread[],
  actions: ThreadActions,
  t: TFunction,
): Record<ThreadCommandName, ThreadCommand> {
  const isPinned = threads.every((thread) => thread.isPinned);
  const isStarred = threads.every((thread) => thread.isStarred);
  const isMuted = threads.every((thread) => thread.isMuted);
  const isArchived = threads.every((thread) => thread.isArchived);
  const isRead = threads.every((thread) => thread.unreadCount === 0);
  return {
    pin: {
      icon: isPinned ? unpinIcon : pinIcon,
      label: t(isPinned ? 'inbox.actions.unpin' : 'inbox.actions.pin'),
      onPress: () => actions.setFlags(threads, { isPinned: !isPinned }),
    },
    star: {
      icon: isStarred ? unstarIcon : starIcon,
      label: t(isStarred ? 'inbox.actions.unstar' : 'inbox.actions.star'),
      onPress: () => actions.setStarred(threads, !isStarred),
    },
    mute: {
      icon: isMuted ? unmuteIcon : muteIcon,
      label: t(isMuted ? 'inbox.actions.unmute' : 'inbox.actions.mute'),
      onPress: () => actions.setFlags(threads, { isMuted: !isMuted }),
    },
    archive: {
      icon: isArchived ? unarchiveIcon : archiveIcon,
      label: t(isArchived ? 'inbox.actions.unarchive' : 'inbox.actions.archive'),
      onPress: () => actions.setArchived(threads, !isArchived),
    },
    read: {
      icon: isRead ? unreadIcon : readIcon,
      label: t(isRead ? 'inbox.actions.markUnread' : 'inbox.actions.markRead'),
      onPress: () => actions.setRead(threads, !isRead),
    },
    delete: {
      icon: deleteIcon,
      label: t('common.delete'),
      onPress: () => actions.deleteThreads(threads),
    },
  };
}

export function prependCallback(command: ThreadCommand, callback: () => void): ThreadCommand {
  return {
    ...command,
    onPress: () => {
      callback();
      command.onPress();
    },
  };
}
