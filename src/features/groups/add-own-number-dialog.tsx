import { useMutation } from '@tanstack/react-query';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui/confirm-dialog';
import { TextField } from '../../ui/text-field';
import { addOwnNumbers } from '../../use-cases/groups/add-own-numbers';
import { useServices } from '../data/services-context';

export function AddOwnNumberDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const addMutation = useMutation({
    mutationFn: (senderKey: string) => addOwnNumbers(services, [senderKey]),
    onError: () => setError(t('common.actionFailed')),
    onSuccess: onDismiss,
  });

  function submitNumber(): void {
    const phoneNumber = parsePhoneNumberFromString(text, services.telephony.getCountryCode(null));
    if (phoneNumber?.isPossible()) {
      addMutation.mutate(phoneNumber.number);
    } else {
      setError(t('groups.settings.invalidNumber'));
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  return (
    <ConfirmDialog
      title={t('groups.settings.addNumber')}
      confirmLabel={t('groups.settings.add')}
      isBusy={addMutation.isPending}
      onConfirm={submitNumber}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        label={t('groups.settings.phoneNumber')}
        hint={t('groups.settings.phoneNumberHint')}
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitNumber}
      />
    </ConfirmDialog>
  );
}
