import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from './action';
import { CompactTouchable } from './compact-touchable';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { RADIUS } from './theme';
import { createThemedStyles } from './use-theme';

type Props = Action & {
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** Makes it a filter chip, with the role 'checkbox'. Without it the role is 'button'. */
  isSelected?: boolean;
  /** Gives an action chip the look of a selected one. */
  isTonal?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isTonal = isSelected,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isTonal ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <CompactTouchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={style}
      shapeStyle={[styles.chip, isTonal && styles.tonalChip]}
    >
      {icon && <Icon source={icon} size={18} color={color} />}
      <Text
        variant="bodySmall"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={18} color={color} />}
    </CompactTouchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    gap: 6,
    marginVertical: 7,
    minHeight: 34,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  tonalChip: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: 16 },
}));
