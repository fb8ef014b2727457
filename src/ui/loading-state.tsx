import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZE, type ColorName } from './theme';
import { useTheme } from './use-theme';

type SkeletonProps = {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

type CardsProps = { rowCounts: number[]; color?: ColorName };
type RowsProps = { rowCount?: number; avatarSize?: number };

const FORM_FIELD_COUNT = 4;
const PULSE_DURATION_MS = 800;
const TITLE_WIDTH_PERCENTS = [42, 55, 36, 48, 60, 39, 51, 45];

/** Pulses `children`, which are Skeleton shapes. The default is a list of rows with avatars. */
export function LoadingState({ children = <SkeletonRows /> }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function Skeleton({ width, height, radius = RADIUS.full, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surfaceContainerHigh, borderRadius: radius, height, width },
        style,
      ]}
    />
  );
}

/** One card of rows for each of `rowCounts`. Use the `color` 'surface' on a Screen without one. */
export function SkeletonCards({ rowCounts, color = 'surfaceContainer' }: CardsProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return rowCounts.map((rowCount, index) => (
    <View key={index} style={[styles.card, { backgroundColor }]}>
      <SkeletonRows rowCount={rowCount} avatarSize={40} />
    </View>
  ));
}

export function SkeletonForm(): ReactNode {
  return TITLE_WIDTH_PERCENTS.slice(0, FORM_FIELD_COUNT).map((percent) => (
    <View key={percent} style={styles.field}>
      <Skeleton width={`${percent / 2}%`} height={14} />
      <Skeleton height={52} radius={RADIUS.field} />
    </View>
  ));
}

function SkeletonRows({ rowCount, avatarSize = SIZE.avatar }: RowsProps): ReactNode {
  return TITLE_WIDTH_PERCENTS.slice(0, rowCount).map((percent) => (
    <View key={percent} style={styles.row}>
      <Skeleton width={avatarSize} height={avatarSize} />
      <View style={styles.lines}>
        <Skeleton width={`${percent}%`} height={14} />
        <Skeleton width={`${125 - percent}%`} height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, overflow: 'hidden', paddingTop: 8 },
  card: { borderRadius: RADIUS.card, marginHorizontal: 16, marginVertical: 8 },
  field: { gap: 10, paddingHorizontal: 16, paddingVertical: 12 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    height: SIZE.threadRow,
    paddingHorizontal: 16,
  },
  lines: { flex: 1, gap: 10 },
});
