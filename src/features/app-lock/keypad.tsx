import backspaceIcon from '@iconify-icons/material-symbols/backspace-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '../../ui/action';
import { playHaptic } from '../../ui/haptics';
import type { IconSource } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';

export type IconKey = Action & { icon: IconSource };

type Props = {
  pin: string;
  onChange: (pin: string) => void;
  /** The key to the left of 0. */
  extraKey?: IconKey;
  /** Does not apply to `extraKey`. */
  isDisabled: boolean;
};

const KEY_SIZE = 84;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ pin, onChange, extraKey, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function changePin(newPin: string): void {
    playHaptic('keyPress');
    onChange(newPin);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => changePin(pin + digit)}
        style={[styles.key, styles.digitKey, isDisabled && styles.disabled]}
      >
        <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key}>
          {extraKey && <IconButton {...extraKey} color="primary" size={KEY_SIZE} />}
        </View>
        {renderDigitKey('0')}
        <IconButton
          icon={backspaceIcon}
          label={t('lock.deleteDigit')}
          color="primary"
          size={KEY_SIZE}
          isDisabled={isDisabled}
          onPress={() => changePin(pin.slice(0, -1))}
          onLongPress={() => onChange('')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A keypad has the same order in right-to-left languages.
  keypad: { alignItems: 'center', direction: 'ltr', gap: 14 },
  row: { flexDirection: 'row', gap: 22 },
  key: { height: KEY_SIZE, width: KEY_SIZE },
  digitKey: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.full,
    justifyContent: 'center',
  },
  digit: { fontSize: 30, lineHeight: 38 },
  disabled: { opacity: 0.38 },
}));
