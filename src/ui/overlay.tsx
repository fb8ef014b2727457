import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayRegistration } from './overlay-host';
import { DURATION_MS } from './theme';
import { useBackPress } from './use-back-press';
import { useTheme } from './use-theme';

type Props = {
  children: ReactNode;
  /** Called on Back, and on a press outside `children`. */
  onDismiss: () => void;
  hasScrim?: boolean;
  /** Lays out `children` in the area between the status bar and the keyboard. */
  style: StyleProp<ViewStyle>;
};

/** The base of sheets, dialogs and menus. It is visible while it is mounted. */
export function Overlay({ children, onDismiss, hasScrim = true, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const opacity = useSharedValue(0);
  useOverlayRegistration();
  useBackPress(onDismiss);

  useEffect(() => opacity.set(withTiming(1, { duration: DURATION_MS.short })), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    paddingBottom: Math.abs(keyboardOffset.value),
  }));

  // A native Modal is a separate window, which the app's lock screen could not cover.
  return (
    <Portal>
      <Animated.View exiting={FadeOut.duration(DURATION_MS.short)} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.layer, { paddingTop: insets.top }, animatedStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: colors.scrim }]}
          />
          <View style={[styles.content, style]}>{children}</View>
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
