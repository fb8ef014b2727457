import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';

type Props = {
  /** Amplitudes from 0 to 1. The largest is drawn at `height`. */
  peaks: number[];
  height: number;
  color: ColorName;
  playedFraction: number;
};

const BAR_WIDTH = 3;
/** Keeps the noise of a silent recording from filling the height. */
const MIN_FULL_SCALE_AMPLITUDE = 0.1;

export function Waveform({ peaks, height, color, playedFraction }: Props): ReactNode {
  const { colors } = useTheme();
  const fullScaleAmplitude = Math.max(MIN_FULL_SCALE_AMPLITUDE, ...peaks);
  return (
    <View style={[styles.waveform, { height }]}>
      {peaks.map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: colors[color], height: (height * peak) / fullScaleAmplitude },
            index >= playedFraction * peaks.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { borderRadius: BAR_WIDTH, minHeight: BAR_WIDTH, width: BAR_WIDTH },
  unplayed: { opacity: 0.45 },
});
