import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconSource } from './icon';
import type { StatusTone } from './theme';
import { useTheme } from './use-theme';

type Props = { icon: IconSource; tone?: StatusTone; size?: number };

const SCALLOP_COUNT = 12;

const OUTLINE_POINTS = range(0, 360, 2).map((degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const radius = 47.8 + 2 * Math.cos(SCALLOP_COUNT * angle);
  return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
});
const OUTLINE_PATH = `M${OUTLINE_POINTS.join('L')}Z`;

/** An icon on a scalloped disc. */
export function Illustration({ icon, tone = 'primary', size = 144 }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.container, { height: size, width: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE_PATH} fill={tones[tone].container} />
      </Svg>
      <Icon source={icon} size={Math.round(size * 0.42)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
