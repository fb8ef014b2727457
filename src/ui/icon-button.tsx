import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Action } from './action';
import { Icon, type IconSource } from './icon';
import { DISABLED_OPACITY, RADIUS, SIZE, type ColorName } from './theme';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type Props = Action & {
  icon: IconSource;
  color?: ColorName;
  containerColor?: ColorName;
  /** The diameter of the touch target. */
  size?: number;
  iconSize?: number;
  isDirectional?: boolean;
  isDisabled?: boolean;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  color,
  containerColor,
  size = SIZE.touchTarget,
  iconSize,
  isDirectional,
  isDisabled = false,
  style,
  ...handlers
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...handlers}
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { height: size, width: size },
        containerColor && { backgroundColor: colors[containerColor] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon source={icon} size={iconSize} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.full, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
