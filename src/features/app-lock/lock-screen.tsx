import fingerprintIcon from '@iconify-icons/material-symbols/fingerprint';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { OverlayHost } from '../../ui/overlay-host';
import { Screen } from '../../ui/screen';
import { useBackPress } from '../../ui/use-back-press';
import { authenticateWithBiometrics } from '../../use-cases/app-lock/authenticate';
import { useServices } from '../data/services-context';
import { CurrentPinForm } from './current-pin-form';
import { useBiometricUnlock } from './use-biometric-unlock';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { isEnabled: isBiometricEnabled } = useBiometricUnlock();
  const { mutate: showBiometricPrompt } = useMutation({
    mutationFn: () => authenticateWithBiometrics(services),
  });
  const biometricKey = {
    icon: fingerprintIcon,
    label: t('lock.biometric.label'),
    onPress: showBiometricPrompt,
  };

  useBackPress(BackHandler.exitApp);
  useEffect(() => {
    if (isBiometricEnabled) {
      showBiometricPrompt();
    }
  }, [isBiometricEnabled, showBiometricPrompt]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <OverlayHost>
        <Screen header={null} hasSurface={false} isScrollable>
          <CurrentPinForm
            title={t('lock.enterPin')}
            message={t('lock.locked')}
            extraKey={isBiometricEnabled ? biometricKey : undefined}
          />
        </Screen>
      </OverlayHost>
    </View>
  );
}
