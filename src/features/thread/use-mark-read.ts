import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import type { Thread } from '../../domain/threads/thread';
import { isUnlockedAtom } from '../../use-cases/app-lock/lock-status';
import { markThreadsRead } from '../../use-cases/threads/set-read-state';
import { focusedThreadIdAtom } from '../../use-cases/threads/visible-thread';
import { useServices } from '../data/services-context';

/** Marks `thread` read while its screen has the focus and the app is in front and unlocked. */
export function useMarkRead({ id: threadId, unreadCount }: Thread): void {
  const services = useServices();
  const { appActivity } = services;
  const [focusedThreadId, setFocusedThreadId] = useAtom(focusedThreadIdAtom);
  const isActive = useSyncExternalStore(appActivity.subscribe, appActivity.isActive);
  const isUnlocked = useAtomValue(isUnlockedAtom);
  const isVisible = isActive && isUnlocked && focusedThreadId === threadId;
  const { mutate: markRead } = useMutation({
    mutationFn: () => markThreadsRead(services, [threadId]),
  });

  useFocusEffect(
    useCallback(() => {
      setFocusedThreadId(threadId);
      // The next thread screen may have gained the focus before this cleanup runs.
      return () => setFocusedThreadId((currentId) => (currentId === threadId ? null : currentId));
    }, [setFocusedThreadId, threadId]),
  );
  useEffect(() => {
    if (isVisible) {
      markRead();
    }
  }, [isVisible, markRead, unreadCount]);
}
