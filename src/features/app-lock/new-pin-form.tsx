import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/app-lock/app-lock';
import { Button } from '../../ui/button';
import { useAction } from '../data/use-action';
import { PinEntry } from './pin-entry';

type Props = { onSave: (pin: string) => Promise<void> };

/** Asks for a PIN twice. A mismatch starts again, because either entry may have the typing error. */
export function NewPinForm({ onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const saveMutation = useAction(onSave);

  function changePin(newPin: string): void {
    setHasMismatch(false);
    setPin(newPin.slice(0, MAX_PIN_LENGTH));
  }

  function changeConfirmation(newConfirmation: string): void {
    const isSaving = confirmation === pin;
    if (isSaving) {
      return;
    }
    setConfirmation(newConfirmation);
    if (newConfirmation === pin) {
      saveMutation.mutate(pin, { onError: () => setConfirmation('') });
    } else if (newConfirmation.length === pin.length) {
      setHasMismatch(true);
      setConfirmation(null);
      setPin('');
    }
  }

  if (confirmation !== null) {
    return (
      <PinEntry
        title={t('lock.confirm.title')}
        message={t('lock.confirm.message')}
        error={null}
        pin={confirmation}
        minLength={pin.length}
        onChange={changeConfirmation}
      />
    );
  }
  return (
    <PinEntry
      title={t('lock.choose.title')}
      message={t('lock.choose.message')}
      error={hasMismatch ? t('lock.confirm.mismatch') : null}
      pin={pin}
      minLength={MIN_PIN_LENGTH}
      onChange={changePin}
    >
      <Button
        label={t('common.continue')}
        isDisabled={!isValidPin(pin)}
        onPress={() => setConfirmation('')}
      />
    </PinEntry>
  );
}
