import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useAtom } from 'jotai';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import type { Thread } from '../../domain/threads/thread';
import { markThreadsRead } from '../../use-cases/threads/set-read-state';
import { focusedThreadIdAtom } from '../../use-cases/threads/visible-thread';
import { useServices } from '../data/services-context';

/** Marks `thread` read while its screen has the focus, the app is in front and the display is on. */
export function useMarkRead({ id: threadId, unreadCount }: Thread): void {
  const services = useServices();
  const { appActivity } = services;
  const [focusedThreadId, setFocusedThreadId] = useAtom(focusedThreadIdAtom);
  const isActive = useSyncExternalStore(appActivity.subscribe, appActivity.isActive);
  const isVisible = isActive && focusedThreadId === threadId;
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
