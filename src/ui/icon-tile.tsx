import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './icon';
import type { Tone } from './theme';
import { useTheme } from './use-theme';

type Props = {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
  style?: StyleProp<ViewStyle>;
};

const RADIUS_RATIOS = { square: 0.31, circle: 0.5 };

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  shape = 'square',
  style,
}: Props): ReactNode {
  const { container, content } = useTheme().tones[tone];
  const borderRadius = Math.round(size * RADIUS_RATIOS[shape]);
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: container, borderRadius, height: size, width: size },
        style,
      ]}
    >
      <Icon source={icon} size={Math.round(size / 2)} tint={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
