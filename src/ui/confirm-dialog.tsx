import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Dialog } from './dialog';

type Props = {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDanger = false,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  ...dialogProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialogProps.onDismiss}
          />
          <Button
            variant={isDanger ? 'danger' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
