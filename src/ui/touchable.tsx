import type { ComponentProps, ReactNode } from 'react';
import type { Role } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { playHaptic } from './haptics';
import { useTheme } from './use-theme';

type Props = Omit<
  ComponentProps<typeof TouchableRipple>,
  'children' | 'onPress' | 'onLongPress'
> & {
  children: ReactNode;
  role?: Role;
  onPress?: () => void;
  onLongPress?: () => void;
};

/** A pressable with a ripple that is clipped to its border radius, and a haptic on long press. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  onLongPress,
  ...rippleProps
}: Props): ReactNode {
  const { colors } = useTheme();

  function runLongPress(): void {
    playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <TouchableRipple
      borderless
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      role={role}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && runLongPress}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
