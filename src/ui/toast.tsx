import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '../domain/time/durations';
import type { Action } from './action';
import { Text } from './text';
import { DURATION_MS, RADIUS, SIZE } from './theme';
import { toastOffsetAtom } from './toast-anchor';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

type Toast = { message: string; action?: Action };

const TIMEOUT_MS = 4 * SECOND_MS;
const TIMEOUT_WITH_ACTION_MS = 8 * SECOND_MS;

const toastAtom = atom<Toast | null>(null);
const measuredHeightAtom = atom(0);
const toastHeightAtom = atom((get) => (get(toastAtom) === null ? 0 : get(measuredHeightAtom)));
const showToastAtom = atom(null, (_get, set, message: string, action?: Action) =>
  set(toastAtom, { message, action }),
);

/** Returns `showToast`. A new toast replaces the current one, and outlives the calling screen. */
export function useToast(): (message: string, action?: Action) => void {
  return useSetAtom(showToastAtom);
}

/** Zero while there is no toast. A floating button moves up by it. */
export function useToastHeight(): number {
  return useAtomValue(toastHeightAtom);
}

/** Shows the toast above any ToastAnchor or sheet, and above the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  const setMeasuredHeight = useSetAtom(measuredHeightAtom);
  const bottomOffset = Math.max(useAtomValue(toastOffsetAtom), insets.bottom);
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: keyboardOffset.value }],
  }));

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Animated.View aria-live="polite" style={keyboardStyle}>
        {toast && (
          <Animated.View
            role="alert"
            entering={FadeIn.duration(DURATION_MS.short)}
            onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
            style={styles.toast}
          >
            <Text variant="bodySmall" color="onInverseSurface" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text variant="bodySmall" weight="semibold" color="inversePrimary">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        )}
      </Animated.View>
      <View style={[styles.spacer, { height: bottomOffset }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    justifyContent: 'flex-end',
    padding: 12,
    pointerEvents: 'box-none',
  },
  // maxHeight keeps the toast in the window when a tall sheet and the keyboard are both open.
  spacer: { maxHeight: '45%', pointerEvents: 'none' },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.inverseSurface,
    borderRadius: RADIUS.field,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: 6,
  },
  message: { flexBasis: 180, flexGrow: 1, paddingHorizontal: 12, paddingVertical: 10 },
  action: {
    borderRadius: RADIUS.chip,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
  },
}));
