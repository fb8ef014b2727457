import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZE } from './theme';
import { createThemedStyles } from './use-theme';

type Props = Omit<PressableProps, 'children' | 'onPress' | 'style'> & {
  children: ReactNode;
  onPress: () => void;
  /** Positions the touch target. */
  style?: StyleProp<ViewStyle>;
  /** Draws the visible shape, which is centred vertically in the touch target. */
  shapeStyle: StyleProp<ViewStyle>;
};

/** A control that looks smaller than its 48 dp touch target. */
export function CompactTouchable({
  children,
  onPress,
  style,
  shapeStyle,
  ...pressableProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View style={[styles.shape, shapeStyle]}>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.pressedLayer]} />}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
  },
  shape: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  pressedLayer: { backgroundColor: colors.ripple },
}));
