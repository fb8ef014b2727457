import { xor } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Thread } from '../../domain/threads/thread';

type Selection = {
  /** Excludes the selected threads that have left the list. */
  selectedThreads: Thread[];
  toggleSelection(thread: Thread): void;
  clearSelection(): void;
};

/** Back clears a selection instead of leaving the screen. */
export function useSelection(listedThreads: Thread[]): Selection {
  const [selectedIds, setSelectedIds] = useState<number[]>([]);
  const selectedThreads = listedThreads.filter(({ id }) => selectedIds.includes(id));
  const isSelecting = selectedThreads.length > 0;
  const toggleSelection = useCallback(
    ({ id }: Thread) => setSelectedIds((ids) => xor(ids, [id])),
    [],
  );
  const clearSelection = useCallback(() => setSelectedIds([]), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      // Also runs when the last selected thread leaves the list, so that Undo does not reselect it.
      return () => {
        subscription.remove();
        clearSelection();
      };
    }, [clearSelection, isSelecting]),
  );

  return { selectedThreads, toggleSelection, clearSelection };
}
