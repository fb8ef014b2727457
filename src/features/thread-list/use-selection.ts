import { xorBy } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { Thread } from '../../domain/threads/thread';
import { useScreenBackPress } from '../../ui/use-screen-back-press';

type Selection = {
  /** Includes the selected threads whose page has been dropped by scrolling. */
  selectedThreads: Thread[];
  toggleSelection(thread: Thread): void;
  clearSelection(): void;
};

/** Back clears a selection instead of leaving the screen. */
export function useSelection(loadedThreads: Thread[]): Selection {
  const [threads, setThreads] = useState<Thread[]>([]);
  const selectedThreads = threads.map(
    (thread) => loadedThreads.find(({ id }) => id === thread.id) ?? thread,
  );
  const toggleSelection = useCallback(
    (thread: Thread) => setThreads((current) => xorBy(current, [thread], ({ id }) => id)),
    [],
  );
  const clearSelection = useCallback(() => setThreads([]), []);
  useScreenBackPress(threads.length > 0 ? clearSelection : null);

  return { selectedThreads, toggleSelection, clearSelection };
}
