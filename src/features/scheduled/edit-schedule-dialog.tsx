import clockIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSendable } from '../../domain/messages/message-content';
import type { Schedule } from '../../domain/scheduling/schedule';
import { formatDateTime } from '../../i18n/format-date';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';
import { editSchedule } from '../../use-cases/scheduling/change-schedule';
import { LengthNote } from '../composer/length-note';
import { useServices } from '../data/services-context';
import { SchedulePicker } from './schedule-picker';

type Props = { schedule: Schedule; onDismiss: () => void };

export function EditScheduleDialog({ schedule, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'form' | 'time' | 'discard'>('form');
  const [body, setBody] = useState(schedule.body);
  const [sendAtMs, setSendAtMs] = useState(schedule.sendAtMs);
  const isInFuture = sendAtMs > services.clock.getTimeMs();
  const { mutate: saveSchedule, isPending } = useMutation({
    mutationFn: () => editSchedule(services, { id: schedule.id, body: body.trim(), sendAtMs }),
    onSuccess: (result) =>
      result === 'scheduled' ? onDismiss() : showToast(t(`scheduled.errors.${result}`)),
    onError: () => showToast(t('common.actionFailed')),
  });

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
      <ConfirmDialog
        title={t('scheduled.edit.discardTitle')}
        confirmLabel={t('scheduled.edit.discard')}
        cancelLabel={t('scheduled.edit.keepEditing')}
        isDanger
        onConfirm={onDismiss}
        onDismiss={() => setStep('form')}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('scheduled.edit.title')}
      confirmLabel={schedule.isPaused ? t('scheduled.resume') : t('common.save')}
      isBusy={isPending}
      isConfirmDisabled={!isInFuture || !isSendable({ ...schedule, body })}
      onConfirm={saveSchedule}
      onDismiss={body === schedule.body ? onDismiss : () => setStep('discard')}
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
        <Text variant="bodySmall" color="error" isCentered>
          {t('scheduled.errors.sendTimeNotInFuture')}
        </Text>
      )}
    </ConfirmDialog>
  );
}
