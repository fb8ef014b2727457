import cancelIcon from '@iconify-icons/material-symbols/cancel-schedule-send-outline-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import sendIcon from '@iconify-icons/material-symbols/send-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '../../domain/scheduling/schedule';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { MenuItem } from '../../ui/overflow-menu';
import { useToast } from '../../ui/toast';
import { cancelSchedule } from '../../use-cases/scheduling/change-schedule';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { EditScheduleDialog } from './edit-schedule-dialog';
import { useSendNow } from './use-send-now';

/** The caller renders `dialog`. */
export function useScheduleActions(schedule: Schedule): { actions: MenuItem[]; dialog: ReactNode } {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'edit' | 'cancel' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const { requestSend, simDialog } = useSendNow(schedule);
  const { mutate: confirmCancellation } = useAction(async () => {
    closeDialog();
    const result = await cancelSchedule(services, schedule.id);
    showToast(
      result === 'cancelled' ? t('scheduled.cancel.done') : t('scheduled.errors.alreadySent'),
    );
  });

  return {
    actions: [
      {
        icon: editIcon,
        label: schedule.isPaused ? t('scheduled.resume') : t('common.edit'),
        onPress: () => setOpenDialog('edit'),
      },
      { icon: sendIcon, label: t('scheduled.sendNow'), onPress: requestSend },
      {
        icon: cancelIcon,
        label: t('scheduled.cancel.action'),
        isDanger: true,
        onPress: () => setOpenDialog('cancel'),
      },
    ],
    dialog: (
      <>
        {simDialog}
        {openDialog === 'edit' && (
          <EditScheduleDialog schedule={schedule} onDismiss={closeDialog} />
        )}
        {openDialog === 'cancel' && (
          <ConfirmDialog
            title={t('scheduled.cancel.title')}
            message={t('scheduled.cancel.message')}
            confirmLabel={t('scheduled.cancel.action')}
            cancelLabel={t('scheduled.cancel.keep')}
            isDanger
            onConfirm={confirmCancellation}
            onDismiss={closeDialog}
          />
        )}
      </>
    ),
  };
}
