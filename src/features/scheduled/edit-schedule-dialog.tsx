import clockIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSendable } from '../../domain/messages/message-content';
import type { Schedule } from '../../domain/scheduling/schedule';
import { formatDateTime } from '../../i18n/format-date';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { DiscardDialog } from '../../ui/discard-dialog';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';
import { editSchedule } from '../../use-cases/scheduling/change-schedule';
import { editedScheduleAtom } from '../../use-cases/scheduling/edited-schedule';
import { LengthNote } from '../composer/length-note';
import { useServices } from '../data/services-context';
import { useCurrentMinuteMs } from '../data/use-current-minute';
import { SchedulePicker } from './schedule-picker';
import { useSendNow } from './use-send-now';

type Props = { schedule: Schedule; onDismiss: () => void };

export function EditScheduleDialog({ schedule, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'form' | 'time' | 'discard'>('form');
  const [body, setBody] = useState(schedule.body);
  const [sendAtMs, setSendAtMs] = useState(schedule.sendAtMs);
  const isInFuture = sendAtMs > useCurrentMinuteMs();
  const hasChanges = body !== schedule.body || sendAtMs !== schedule.sendAtMs;
  const setEditedSchedule = useSetAtom(editedScheduleAtom);
  const { requestSend, simDialog } = useSendNow(schedule, body.trim());
  const { mutate: saveSchedule, isPending } = useMutation({
    mutationFn: () => editSchedule(services, { id: schedule.id, body: body.trim(), sendAtMs }),
    onSuccess: (result) =>
      result === 'scheduled' ? onDismiss() : showToast(t(`scheduled.errors.${result}`)),
    onError: () => showToast(t('common.actionFailed')),
  });

  useEffect(() => {
    setEditedSchedule({ scheduleId: schedule.id, hasChanges });
    return () => setEditedSchedule(null);
  }, [hasChanges, schedule.id, setEditedSchedule]);

  if (simDialog) {
    return simDialog;
  }
  if (step === 'time') {
    return (
      <SchedulePicker
        initialTimeMs={sendAtMs}
        onSelect={setSendAtMs}
        onDismiss={() => setStep('form')}
      />
    );
  }
  if (step === 'discard') {
    return (
      <DiscardDialog
        cancelLabel={t('scheduled.edit.keepEditing')}
        onConfirm={onDismiss}
        onDismiss={() => setStep('form')}
      />
    );
  }
  const saveLabel = schedule.isPaused ? t('scheduled.resume') : t('common.save');
  return (
    <ConfirmDialog
      title={t('scheduled.edit.title')}
      confirmLabel={isInFuture ? saveLabel : t('scheduled.sendNow')}
      isBusy={isPending}
      isConfirmDisabled={!isSendable({ ...schedule, body })}
      onConfirm={isInFuture ? saveSchedule : requestSend}
      onDismiss={hasChanges ? () => setStep('discard') : onDismiss}
    >
      <TextField
        multiline
        label={t('scheduled.edit.body')}
        defaultValue={body}
        onChangeText={setBody}
      />
      <LengthNote body={body} isMms={schedule.attachments.length > 0} />
      <Button
        variant="tonal"
        icon={clockIcon}
        label={formatDateTime(sendAtMs)}
        accessibilityLabel={t('scheduled.edit.changeTime', { time: formatDateTime(sendAtMs) })}
        onPress={() => setStep('time')}
      />
      {!isInFuture && (
        <Text role="alert" variant="bodySmall" color="warning" isCentered>
          {t('scheduled.edit.overdue')}
        </Text>
      )}
    </ConfirmDialog>
  );
}
