import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { setPin } from '../../use-cases/app-lock/configure-app-lock';
import { appLockAtom } from '../../use-cases/app-lock/lock-status';
import { useServices } from '../data/services-context';
import { CurrentPinForm } from './current-pin-form';
import { NewPinForm } from './new-pin-form';

/** Turns App Lock on or, if it is on when the screen opens, changes the PIN. */
export function SetPinScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const appLock = useAtomValue(appLockAtom);
  const [isChangingPin] = useState(appLock !== null);
  const [isVerified, setIsVerified] = useState(false);

  async function savePin(pin: string): Promise<void> {
    await setPin(services, pin);
    showToast(t(isChangingPin ? 'lock.changed' : 'lock.turnedOn'));
    navigateBack();
  }

  return (
    <Screen
      title={t(isChangingPin ? 'lock.changePin' : 'lock.title')}
      hasSurface={false}
      isScrollable
    >
      {isChangingPin && !isVerified ? (
        <CurrentPinForm
          title={t('lock.enterPin')}
          message={t('lock.beforeChange')}
          onAccepted={() => setIsVerified(true)}
        />
      ) : (
        <NewPinForm onSave={savePin} />
      )}
    </Screen>
  );
}
