import { useMemo, useState, type ReactNode } from 'react';

import type { ThreadFilter, ThreadSummary } from '../../database/threads/list-threads';
import type { Thread } from '../../domain/threads/thread';
import type { PagedList } from '../data/use-paged-list';
import { useThreadActions } from '../thread-actions/use-thread-actions';
import { SelectionBar } from './selection-bar';
import type { RowActions } from './thread-row';
import { ThreadSheet } from './thread-sheet';
import { useSelection } from './use-selection';
import { useThreadPages } from './use-thread-pages';

export type ThreadListState = PagedList<ThreadSummary> & {
  selectedThreads: Thread[];
  clearSelection(): void;
  rowActions: RowActions;
  /** The screen's `header` while threads are selected, otherwise undefined. */
  selectionBar: ReactNode;
  /** The open sheet or confirmation, which the screen must render. */
  overlay: ReactNode;
};

/** Holds what a screen shares with its `ThreadList`. */
export function useThreadList(filter: ThreadFilter): ThreadListState {
  const pagedList = useThreadPages(filter);
  const threads = pagedList.rows.map(({ thread }) => thread);
  const { selectedThreads, toggleSelection, clearSelection } = useSelection(threads);
  const { actions, dialog } = useThreadActions({ onDeleted: clearSelection });
  const [sheetThread, setSheetThread] = useState<Thread | null>(null);
  const rowActions = useMemo(
    () => ({ ...actions, toggleSelection, openSheet: setSheetThread }),
    [actions, toggleSelection],
  );

  const selectionBar =
    selectedThreads.length === 0 ? undefined : (
      <SelectionBar threads={selectedThreads} actions={actions} onClear={clearSelection} />
    );
  const sheet = sheetThread && (
    <ThreadSheet
      thread={sheetThread}
      actions={actions}
      onSelect={() => toggleSelection(sheetThread)}
      onDismiss={() => setSheetThread(null)}
    />
  );
  return {
    ...pagedList,
    selectedThreads,
    clearSelection,
    rowActions,
    selectionBar,
    overlay: sheet ?? dialog,
  };
}
