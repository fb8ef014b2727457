import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The last child of a screen: as tall as the keyboard, or else as the bottom inset. */
export function KeyboardSpacer(): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, Math.abs(keyboardOffset.value)),
  }));
  return <Animated.View style={heightStyle} />;
}
