import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadFlags } from '../../database/threads/set-thread-flags';
import type { Thread } from '../../domain/threads/thread';
import { useToast } from '../../ui/toast';
import { markThreadsRead, markThreadsUnread } from '../../use-cases/threads/set-read-state';
import { updateThreads } from '../../use-cases/threads/update-threads';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';

/** The actions that need no confirmation. */
export type FlagActions = {
  setFlags(threads: Thread[], flags: ThreadFlags): void;
  /** Offers Undo. */
  setArchived(threads: Thread[], isArchived: boolean): void;
  /** Removing a star offers Undo, because it removes the row from the lists of starred threads. */
  setStarred(threads: Thread[], isStarred: boolean): void;
  setRead(threads: Thread[], isRead: boolean): void;
};

export function useFlagActions(): FlagActions {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();

  return useMemo(() => {
    function setFlags(threads: Thread[], flags: ThreadFlags): void {
      runAction(() => updateThreads(services, toThreadIds(threads), flags));
    }

    function setFlagsWithUndo(threads: Thread[], flags: ThreadFlags, message: string): void {
      const previousFlags = mapValues(flags, (value) => !value);
      runAction(async () => {
        await updateThreads(services, toThreadIds(threads), flags);
        showToast(message, {
          label: t('common.undo'),
          onPress: () => setFlags(threads, previousFlags),
        });
      });
    }

    function setArchived(threads: Thread[], isArchived: boolean): void {
      const messageKey = isArchived ? 'inbox.toasts.archived' : 'inbox.toasts.unarchived';
      const changedThreads = threads.filter((thread) => thread.isArchived !== isArchived);
      const message = t(messageKey, { count: changedThreads.length });
      setFlagsWithUndo(changedThreads, { isArchived }, message);
    }

    function setStarred(threads: Thread[], isStarred: boolean): void {
      if (isStarred) {
        setFlags(threads, { isStarred });
      } else {
        setFlagsWithUndo(threads, { isStarred }, t('inbox.toasts.unstarred'));
      }
    }

    function setRead(threads: Thread[], isRead: boolean): void {
      const markThreads = isRead ? markThreadsRead : markThreadsUnread;
      runAction(() => markThreads(services, toThreadIds(threads)));
    }

    return { setFlags, setArchived, setStarred, setRead };
  }, [runAction, services, showToast, t]);
}

function toThreadIds(threads: Thread[]): number[] {
  return threads.map(({ id }) => id);
}
