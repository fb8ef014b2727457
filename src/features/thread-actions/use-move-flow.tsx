import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../domain/classification/category';
import { isSilentCategory } from '../../domain/threads/inbox-tabs';
import type { Thread } from '../../domain/threads/thread';
import { useToast } from '../../ui/toast';
import { moveThread, type RuleExtent } from '../../use-cases/threads/apply-sender-rule';
import { shouldOfferRuleExtent } from '../../use-cases/threads/should-offer-rule-extent';
import { createMoveSnapshot, undoMove } from '../../use-cases/threads/undo-move';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { CategorySheet } from './category-sheet';
import { MoveDialog } from './move-dialog';

export type MoveActions = {
  /** Asks first when the move could silence the sender's codes and alerts. */
  moveThread(thread: Thread, category: Category): void;
  /** Asks for the category, then continues as `moveThread`. */
  chooseCategory(thread: Thread): void;
};

type MoveFlow = { actions: MoveActions; dialog: ReactNode };

/** `category` is null until the user has chosen one. */
type PendingMove = { thread: Thread; category: Category | null };

export function useMoveFlow(onMoved?: (threadId: number) => void): MoveFlow {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);

  const completeMove = useCallback(
    async (thread: Thread, category: Category, extent: RuleExtent) => {
      setPendingMove(null);
      const snapshot = await createMoveSnapshot(services, thread);
      const threadId = await moveThread(services, thread.id, category, extent);
      showToast(t('inbox.toasts.moved', { category: t(`common.categories.${category}`) }), {
        label: t('common.undo'),
        onPress: () =>
          runAction(async () => {
            await undoMove(services, snapshot);
            onMoved?.(thread.id);
          }),
      });
      onMoved?.(threadId);
    },
    [onMoved, runAction, services, showToast, t],
  );

  const actions = useMemo<MoveActions>(
    () => ({
      chooseCategory: (thread) => setPendingMove({ thread, category: null }),
      moveThread: (thread, category) =>
        runAction(async () => {
          if (isSilentCategory(category) && (await shouldOfferRuleExtent(services, thread))) {
            setPendingMove({ thread, category });
          } else {
            await completeMove(thread, category, 'allMessages');
          }
        }),
    }),
    [completeMove, runAction, services],
  );

  if (pendingMove === null) {
    return { actions, dialog: null };
  }
  const { thread, category } = pendingMove;
  const dialog =
    category === null ? (
      <CategorySheet
        thread={thread}
        onSelect={(selectedCategory) => actions.moveThread(thread, selectedCategory)}
        onDismiss={() => setPendingMove(null)}
      />
    ) : (
      <MoveDialog
        thread={thread}
        category={category}
        onConfirm={(extent) => runAction(() => completeMove(thread, category, extent))}
        onDismiss={() => setPendingMove(null)}
      />
    );
  return { actions, dialog };
}
