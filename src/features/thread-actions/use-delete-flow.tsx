import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSpendingEntries } from '../../database/threads/thread-content';
import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { deleteThreads } from '../../use-cases/threads/delete-messages';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { DeleteDialog } from './delete-dialog';

export type DeleteActions = {
  /** Opens the confirmation. */
  deleteThreads(threads: Thread[]): void;
};

type DeleteFlow = { actions: DeleteActions; dialog: ReactNode };

type PendingDeletion = { threads: Thread[]; threadIds: number[]; hasTransactions: boolean };

export function useDeleteFlow(onDeleted?: () => void): DeleteFlow {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const [pendingDeletion, setPendingDeletion] = useState<PendingDeletion | null>(null);

  const actions = useMemo<DeleteActions>(
    () => ({
      deleteThreads: (threads) =>
        runAction(async () => {
          const threadIds = threads.map(({ id }) => id);
          const hasTransactions = await hasSpendingEntries(services.database, threadIds);
          setPendingDeletion({ threads, threadIds, hasTransactions });
        }),
    }),
    [runAction, services],
  );

  if (pendingDeletion === null) {
    return { actions, dialog: null };
  }
  const { threads, threadIds, hasTransactions } = pendingDeletion;
  const onlyThread = threads.length === 1 ? threads[0] : undefined;
  const dialog = (
    <DeleteDialog
      title={t('inbox.delete.title', { count: threads.length })}
      message={
        onlyThread
          ? t('inbox.delete.threadMessage', { name: getThreadTitle(onlyThread) })
          : t('inbox.delete.selectionMessage')
      }
      hasTransactions={hasTransactions}
      onDelete={() => deleteThreads(services, threadIds)}
      onDeleted={onDeleted}
      onDismiss={() => setPendingDeletion(null)}
    />
  );
  return { actions, dialog };
}
