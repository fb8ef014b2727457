import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from './theme';
import { useDirection } from './use-direction';
import { createThemedStyles } from './use-theme';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 2 / 3;
const TIMING = { duration: DURATION_MS.short };

/** Draws a Material 3 switch, which Paper 5 lacks. The row around it handles presses. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const onOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.surfaceContainerHigh,
    borderColor: colors.onSurfaceVariant,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    height: 32,
    padding: 2,
    width: 52,
  },
  trackOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: {
    backgroundColor: colors.onSurfaceVariant,
    borderRadius: RADIUS.full,
    height: 24,
    width: 24,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
