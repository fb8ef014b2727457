import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactTouchable } from './compact-touchable';
import { Text } from './text';
import { RADIUS, type ColorName } from './theme';
import { useTheme } from './use-theme';

type Props<Value> = {
  accessibilityLabel: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The colour of the unselected segments. Use 'surface' in an app bar. */
  trackColor?: ColorName;
};

const END_RADIUS = 18;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  trackColor = 'surfaceContainer',
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <CompactTouchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.target}
            shapeStyle={[
              styles.segment,
              index === 0 && styles.firstSegment,
              index === options.length - 1 && styles.lastSegment,
              { backgroundColor: colors[isSelected ? 'primary' : trackColor] },
            ]}
          >
            <Text
              variant="bodySmall"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
          </CompactTouchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 2 },
  target: { flexGrow: 1, flexShrink: 1 },
  segment: {
    borderRadius: RADIUS.groupedCorner,
    minHeight: 36,
    paddingHorizontal: 13,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  firstSegment: { borderBottomStartRadius: END_RADIUS, borderTopStartRadius: END_RADIUS },
  lastSegment: { borderBottomEndRadius: END_RADIUS, borderTopEndRadius: END_RADIUS },
});
