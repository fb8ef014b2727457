import lockIcon from '@iconify-icons/material-symbols/lock';
import lockoutIcon from '@iconify-icons/material-symbols/lock-clock';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { RADIUS, SIZE } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
import { Keypad, type IconKey } from './keypad';

type Props = {
  title: string;
  message: string;
  /** Replaces `message`. */
  error: string | null;
  pin: string;
  minLength: number;
  onChange: (pin: string) => void;
  isLockedOut?: boolean;
  extraKey?: IconKey;
  /** A button below the dots. */
  children?: ReactNode;
};

/** Keeps the keypad on a small screen. */
const MAX_FONT_SCALE = 1.4;

/** The layout of every screen that asks for a PIN. */
export function PinEntry({
  title,
  message,
  error,
  pin,
  minLength,
  onChange,
  isLockedOut = false,
  extraKey,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.prompt}>
        <IconTile
          icon={isLockedOut ? lockoutIcon : lockIcon}
          tone={isLockedOut ? 'error' : 'primary'}
          size={72}
          style={styles.tile}
        />
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
          {title}
        </Text>
        <Text
          // A live region would announce every second of the lockout's countdown.
          aria-live={isLockedOut ? 'off' : 'polite'}
          color={error === null ? 'onSurfaceVariant' : 'error'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {error ?? message}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('lock.digitCount', { count: pin.length })}
          style={styles.dots}
        >
          {range(Math.max(minLength, pin.length)).map((index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </View>
        <View style={styles.action}>{children}</View>
      </View>
      <View style={styles.spaceAboveKeypad} />
      <Keypad pin={pin} onChange={onChange} extraKey={extraKey} isDisabled={isLockedOut} />
      <View style={styles.spaceBelowKeypad} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { flexGrow: 1, paddingHorizontal: 24 },
  prompt: { alignItems: 'center', flexGrow: 4, gap: 8, justifyContent: 'flex-end' },
  tile: { marginVertical: 8 },
  dots: { flexDirection: 'row', gap: 16, marginBottom: 8, marginTop: 20 },
  dot: {
    borderColor: colors.onSurfaceVariant,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    height: 16,
    width: 16,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  action: { minHeight: SIZE.touchTarget },
  spaceAboveKeypad: { flexBasis: 8, flexGrow: 1 },
  spaceBelowKeypad: { flexBasis: 16, flexGrow: 1 },
}));
