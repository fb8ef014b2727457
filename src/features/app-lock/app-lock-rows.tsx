import fingerprintIcon from '@iconify-icons/material-symbols/fingerprint';
import lockIcon from '@iconify-icons/material-symbols/lock-outline';
import pinIcon from '@iconify-icons/material-symbols/password-rounded';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SwitchRow } from '../../ui/settings-rows';
import { setBiometricEnabled } from '../../use-cases/app-lock/configure-app-lock';
import { appLockAtom } from '../../use-cases/app-lock/lock-status';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useBiometricUnlock } from './use-biometric-unlock';

export function AppLockRows(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOn = useAtomValue(appLockAtom) !== null;
  const biometricUnlock = useBiometricUnlock();
  const methods = t(biometricUnlock.isEnabled ? 'lock.methods.biometric' : 'lock.methods.pin');

  const biometricMutation = useAction(async (shouldEnable: boolean) => {
    const labels = { title: t('lock.biometric.confirm'), cancel: t('common.cancel') };
    const isEnabled = shouldEnable && (await services.biometrics.authenticateUser(labels));
    await setBiometricEnabled(services, isEnabled);
  });

  return (
    <>
      <SwitchRow
        icon={lockIcon}
        label={t('lock.title')}
        description={isOn ? methods : t('lock.description')}
        isOn={isOn}
        onChange={() => router.navigate(isOn ? '/settings/remove-pin' : '/settings/set-pin')}
      />
      {isOn && (
        <>
          <SwitchRow
            icon={fingerprintIcon}
            label={t('lock.biometric.label')}
            description={
              biometricUnlock.isUnavailable ? t('lock.biometric.notEnrolled') : undefined
            }
            isDisabled={biometricUnlock.isUnavailable}
            isOn={biometricUnlock.isEnabled}
            onChange={biometricMutation.mutate}
          />
          <SettingsRow
            icon={pinIcon}
            label={t('lock.changePin')}
            onPress={() => router.navigate('/settings/set-pin')}
          />
        </>
      )}
    </>
  );
}
