import { useMemo, type ReactNode } from 'react';

import { useBlockFlow, type BlockActions } from './use-block-flow';
import { useDeleteFlow, type DeleteActions } from './use-delete-flow';
import { useFlagActions, type FlagActions } from './use-flag-actions';
import { useMoveFlow, type MoveActions } from './use-move-flow';

/** Each action asks for any confirmation that it needs, and shows its own failure. */
export type ThreadActions = BlockActions & DeleteActions & FlagActions & MoveActions;

/** `threadId` is the id afterwards, which differs when the thread merged into another. */
type Callbacks = {
  /** Also called after an unblock, which moves the thread out of Spam. */
  onMoved?: (threadId: number) => void;
  onBlocked?: (threadId: number) => void;
  onDeleted?: () => void;
};

type ThreadFlows = {
  /** Keeps its identity while the callbacks do. */
  actions: ThreadActions;
  /** The open confirmation, which the caller must render. */
  dialog: ReactNode;
};

export function useThreadActions({ onMoved, onBlocked, onDeleted }: Callbacks = {}): ThreadFlows {
  const flagActions = useFlagActions();
  const moveFlow = useMoveFlow(onMoved);
  const blockFlow = useBlockFlow({ onBlocked, onUnblocked: onMoved });
  const deleteFlow = useDeleteFlow(onDeleted);

  const actions = useMemo(
    () => ({ ...flagActions, ...moveFlow.actions, ...blockFlow.actions, ...deleteFlow.actions }),
    [flagActions, moveFlow.actions, blockFlow.actions, deleteFlow.actions],
  );
  return { actions, dialog: moveFlow.dialog ?? blockFlow.dialog ?? deleteFlow.dialog };
}
