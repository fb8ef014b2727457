import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, type Tone } from './theme';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type Props = {
  children: ReactNode;
  tone?: Tone;
  /** Replaces the text of `children` for TalkBack, on a card that has `onPress`. */
  accessibilityLabel?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  tone = 'neutral',
  accessibilityLabel,
  onPress,
  style,
}: Props): ReactNode {
  const { tones } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: tones[tone].container }, style];
  if (onPress === undefined) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, padding: 16 } });
