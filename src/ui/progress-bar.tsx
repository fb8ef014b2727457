import { clamp } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, type ColorName } from './theme';
import { useTheme } from './use-theme';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it for a bar that only illustrates a figure beside it. */
  accessibilityLabel?: string;
  color?: ColorName;
  trackColor?: ColorName;
};

const SHAPE = { borderRadius: RADIUS.full, height: 8, overflow: 'hidden' } as const;

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'surfaceContainerHigh',
}: Props): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(fraction * 100, 0, 100);
  const widthPercent = useSharedValue(0);
  useEffect(
    () => widthPercent.set(withTiming(percent, { duration: DURATION_MS.medium })),
    [percent, widthPercent],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[SHAPE, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[SHAPE, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}
