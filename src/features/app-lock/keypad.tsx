import backspaceIcon from '@iconify-icons/material-symbols/backspace-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '../../ui/action';
import { playHaptic } from '../../ui/haptics';
import type { IconSource } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { DISABLED_OPACITY, RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDirection } from '../../ui/use-direction';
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
const ROW_GAP = 14;
const ICON_KEY_PROPS = { color: 'primary', iconSize: 30 } as const;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ pin, onChange, extraKey, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A keypad reads left to right in every language.
  const rowStyle = [styles.row, useDirection() === 'rtl' && styles.reversedRow];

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
        <Text maxFontSizeMultiplier={1.25} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? (
          <IconButton {...ICON_KEY_PROPS} {...extraKey} style={styles.key} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <IconButton
          {...ICON_KEY_PROPS}
          icon={backspaceIcon}
          label={t('lock.deleteDigit')}
          isDisabled={isDisabled}
          onPress={() => changePin(pin.slice(0, -1))}
          onLongPress={() => onChange('')}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The keys take the free height first, until they are circles.
  keypad: {
    alignItems: 'center',
    flexGrow: 100,
    gap: ROW_GAP,
    maxHeight: 4 * KEY_SIZE + 3 * ROW_GAP,
  },
  row: { flexBasis: SIZE.touchTarget, flexDirection: 'row', flexGrow: 1, gap: 22 },
  reversedRow: { flexDirection: 'row-reverse' },
  key: { height: 'auto', width: KEY_SIZE },
  digitKey: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.full,
    justifyContent: 'center',
  },
  digit: { fontSize: 30, lineHeight: 38 },
  disabled: { opacity: DISABLED_OPACITY },
}));
