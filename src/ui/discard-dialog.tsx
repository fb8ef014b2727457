import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './confirm-dialog';

type Props = { cancelLabel?: string; onConfirm: () => void; onDismiss: () => void };

export function DiscardDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      isDanger
    />
  );
}
