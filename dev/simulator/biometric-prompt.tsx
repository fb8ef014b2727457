import fingerprintIcon from '@iconify-icons/material-symbols/fingerprint';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/ui/button';
import { IconButton } from '../../src/ui/icon-button';
import { Text } from '../../src/ui/text';
import { RADIUS } from '../../src/ui/theme';
import { createThemedStyles } from '../../src/ui/use-theme';
import { type PhoneProps } from './controls';
import { usePolledValue } from './use-polled-value';

/** Stands in for Android's biometric prompt. */
export function BiometricPrompt({ phone: { biometrics } }: PhoneProps): ReactNode {
  const styles = useStyles();
  const isOpen = usePolledValue(biometrics.isPromptOpen);
  if (!isOpen) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="dialog" aria-label="Fingerprint prompt" style={styles.sheet}>
        <Text variant="title">Touch the sensor</Text>
        <IconButton
          icon={fingerprintIcon}
          label="Fingerprint sensor"
          color="onPrimaryContainer"
          containerColor="primaryContainer"
          size={72}
          onPress={() => biometrics.answerPrompt(true)}
        />
        <Button variant="text" label="Cancel" onPress={() => biometrics.answerPrompt(false)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim, justifyContent: 'flex-end', padding: 12 },
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.surfaceElevated,
    borderRadius: RADIUS.sheet,
    gap: 16,
    padding: 24,
  },
}));
