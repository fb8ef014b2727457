import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayRegistration } from './overlay-host';
import { DURATION_MS } from './theme';

type Props = {
  children: ReactNode;
  /** Called on Back, and on a press outside `children`. */
  onDismiss: () => void;
  hasScrim?: boolean;
  /** Lays out `children` in the area between the status bar and the keyboard. */
  style: StyleProp<ViewStyle>;
};

const THEME_WITHOUT_SCRIM = { colors: { backdrop: 'transparent' } };

/** The base of sheets, dialogs and menus. It is visible while it is mounted. */
export function Overlay({ children, onDismiss, hasScrim = true, style }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const opacity = useSharedValue(0);
  useOverlayRegistration();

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
          <View style={StyleSheet.absoluteFill}>
            <Modal
              visible
              onDismiss={() => onDismiss()}
              overlayAccessibilityLabel={t('common.dismiss')}
              theme={hasScrim ? undefined : THEME_WITHOUT_SCRIM}
              contentContainerStyle={styles.hidden}
            >
              {null}
            </Modal>
          </View>
          <View style={[styles.content, style]}>{children}</View>
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
