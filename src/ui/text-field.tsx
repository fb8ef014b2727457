import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from './text';
import { RADIUS, TYPOGRAPHY } from './theme';
import { useDirection } from './use-direction';
import { createThemedStyles, useTheme } from './use-theme';

type InputProps = ComponentPropsWithRef<typeof TextInput>;

type Props = Omit<InputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Replaces `hint`. */
  error?: string | null;
  hint?: string;
  prefix?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text
        variant="bodySmall"
        weight="medium"
        color={isFocused ? 'primary' : 'onSurfaceVariant'}
        style={styles.caption}
      >
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {prefix !== undefined && <Text color="onSurfaceVariant">{prefix}</Text>}
        <PlainTextInput
          aria-label={label}
          {...inputProps}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          style={[styles.boxedInput, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text
          aria-live="polite"
          variant="bodySmall"
          color={error ? 'error' : 'onSurfaceVariant'}
          style={styles.caption}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

/** A TextInput with the theme's font and colours, and no box. It needs an `aria-label`. */
export function PlainTextInput({ style, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // Unlike a Text, an input aligns by its script. That suits a message, but not a name or a number.
  const isRightAligned = useDirection() === 'rtl' && !inputProps.multiline;
  return (
    <TextInput
      cursorColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primaryContainer}
      selectionHandleColor={colors.primary}
      {...inputProps}
      style={[styles.input, isRightAligned && styles.rightAligned, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: 4 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainer,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 4,
    paddingStart: 14,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    ...TYPOGRAPHY.body,
    color: colors.onSurface,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  rightAligned: { textAlign: 'right' },
  boxedInput: { flex: 1, minHeight: 50, paddingEnd: 14, paddingVertical: 12 },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
