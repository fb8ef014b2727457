import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useToast } from '../../ui/toast';
import type { DeleteResult } from '../../use-cases/threads/delete-messages';
import { useAccessActions } from '../data/use-access-actions';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';

type Props = {
  title: string;
  message: string;
  /** Adds the warning that transactions leave Spending. */
  hasTransactions: boolean;
  onDelete: () => Promise<DeleteResult>;
  onDeleted?: () => void;
  /** Also called before `onDeleted`. */
  onDismiss: () => void;
};

/** Confirms a deletion. Without the SMS role it asks for the role first. */
export function DeleteDialog({
  title,
  message,
  hasTransactions,
  onDelete,
  onDeleted,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isDefaultSmsApp } = useDeviceAccess();
  const { requestRole } = useAccessActions();
  const deleteMutation = useAction(async () => {
    const result = await onDelete();
    onDismiss();
    if (result === 'deleted') {
      onDeleted?.();
    } else {
      showToast(t('inbox.delete.needsRoleMessage'));
    }
  });

  if (!isDefaultSmsApp) {
    return (
      <ConfirmDialog
        title={t('inbox.delete.needsRoleTitle')}
        message={t('inbox.delete.needsRoleMessage')}
        confirmLabel={t('inbox.readOnly.action')}
        onConfirm={requestRole}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isDanger
      isBusy={deleteMutation.isPending}
      onConfirm={deleteMutation.mutate}
      onDismiss={onDismiss}
    >
      {hasTransactions && (
        <Banner
          icon={CATEGORY_ICONS.transactions.outlined}
          title={t('inbox.delete.leavesSpending')}
        />
      )}
    </ConfirmDialog>
  );
}
