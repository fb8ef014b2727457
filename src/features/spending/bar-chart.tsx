import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, type ColorName } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

type Props = {
  values: number[];
  highlightedIndex: number;
  height: number;
  color?: ColorName;
  /** Omit it for a chart that only illustrates a figure beside it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

type BarProps = { height: number; color: string; isHighlighted: boolean };

const MIN_BAR_HEIGHT = 4;

export function BarChart({
  values,
  highlightedIndex,
  height,
  color = 'primary',
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...values);
  return (
    <View
      accessible
      role="img"
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      style={[styles.chart, { height }, style]}
    >
      {values.map((value, index) => (
        <Bar
          key={index}
          height={MIN_BAR_HEIGHT + ((height - MIN_BAR_HEIGHT) * value) / maxValue}
          color={colors[color]}
          isHighlighted={index === highlightedIndex}
        />
      ))}
    </View>
  );
}

function Bar({ height, color, isHighlighted }: BarProps): ReactNode {
  const animatedHeight = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(
    () => animatedHeight.set(withTiming(height, { duration: DURATION_MS.medium })),
    [animatedHeight, height],
  );
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return (
    <View style={styles.column}>
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: color },
          !isHighlighted && styles.dimmed,
          heightStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1 },
  bar: { borderRadius: RADIUS.groupedCorner, maxWidth: 32, width: '68%' },
  dimmed: { opacity: 0.34 },
});
