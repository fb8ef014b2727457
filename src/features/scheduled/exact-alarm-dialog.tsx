import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useAccessRequests } from '../data/use-access-requests';

/** Calls `onFinish` whatever the answer, because scheduling also works with inexact alarms. */
export function ExactAlarmDialog({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useAccessRequests();
  const { mutate: requestExactAlarms, isPending } = useMutation({
    mutationFn: () => requestPermission('exactAlarms'),
    onSettled: onFinish,
  });
  return (
    <ConfirmDialog
      title={t('scheduled.exactAlarms.title')}
      message={t('scheduled.exactAlarms.message')}
      confirmLabel={t('scheduled.exactAlarms.allow')}
      cancelLabel={t('common.notNow')}
      isBusy={isPending}
      onConfirm={requestExactAlarms}
      onDismiss={onFinish}
    />
  );
}
