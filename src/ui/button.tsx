import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from './action';
import { CompactTouchable } from './compact-touchable';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { DISABLED_OPACITY, RADIUS, type Theme, type Tone, type ToneColors } from './theme';
import { useTheme } from './use-theme';

type Variant = 'filled' | 'tonal' | 'text' | 'danger' | 'dangerText';

type Props = Action & {
  variant?: Variant;
  /** The tone of the Card or Banner that contains the button, or the tone of a 'tonal' button. */
  tone?: Tone;
  size?: 'medium' | 'large';
  icon?: IconSource;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Gives a large button's label the size of a medium one at 200% text. */
const MAX_LARGE_FONT_SCALE = 1.75;

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone,
  size = 'medium',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const theme = useTheme();
  const { container, content } = getButtonColors(theme, variant, tone);
  return (
    <CompactTouchable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={style}
      shapeStyle={[
        styles.shape,
        styles[size],
        (variant === 'text' || variant === 'dangerText') && styles.text,
        isDisabled && styles.disabled,
        { backgroundColor: container },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} size={18} />}
      {icon && !isBusy && <Icon source={icon} size={20} tint={content} />}
      <Text
        variant={size === 'large' ? 'body' : 'bodySmall'}
        weight="medium"
        isCentered
        maxFontSizeMultiplier={size === 'large' ? MAX_LARGE_FONT_SCALE : undefined}
        style={[styles.label, { color: content }]}
      >
        {label}
      </Text>
    </CompactTouchable>
  );
}

function getButtonColors({ colors, tones }: Theme, variant: Variant, tone?: Tone): ToneColors {
  switch (variant) {
    case 'filled':
      return tone
        ? invertTone(tones[tone])
        : { container: colors.primary, content: colors.onPrimary };
    case 'tonal':
      return tones[tone ?? 'primary'];
    case 'text':
      return { container: 'transparent', content: tone ? tones[tone].content : colors.primary };
    case 'danger':
      return { container: colors.error, content: colors.surface };
    case 'dangerText':
      return { container: 'transparent', content: colors.error };
  }
}

function invertTone({ container, content }: ToneColors): ToneColors {
  return { container: content, content: container };
}

const styles = StyleSheet.create({
  shape: { borderRadius: RADIUS.sheet, gap: 8, paddingVertical: 8 },
  medium: { marginVertical: 4, minHeight: 40, paddingHorizontal: 18 },
  large: { minHeight: 56, paddingHorizontal: 24 },
  text: { paddingHorizontal: 12 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
