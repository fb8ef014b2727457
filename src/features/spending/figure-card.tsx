import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';

type Props = {
  icon: IconSource;
  label: string;
  figure: string;
  caption?: string;
  tone?: 'neutral' | 'success';
  onPress?: () => void;
};

const MIN_CARD_WIDTH = 150;
const MAX_HALF_ROW_FIGURE_LENGTH = '+₹9,99,999.99'.length;

/** Two to a row, or one for a long figure and at large text sizes. */
export function FigureCardGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export function FigureCard({ icon, label, figure, caption, tone, onPress }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const labelColor = tone === 'success' ? 'onSuccessContainer' : 'onSurfaceVariant';
  const flexBasis =
    figure.length > MAX_HALF_ROW_FIGURE_LENGTH ? '100%' : MIN_CARD_WIDTH * fontScale;
  return (
    <Card tone={tone} onPress={onPress} style={[styles.card, { flexBasis }]}>
      <View style={styles.labelRow}>
        <Icon source={icon} size={16} color={labelColor} />
        <Text variant="bodySmall" color={labelColor} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="title" color={tone === 'success' ? labelColor : 'onSurface'}>
        {figure}
      </Text>
      {caption !== undefined && (
        <Text variant="label" color={labelColor}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16 },
  card: { flexGrow: 1, gap: 1, paddingVertical: 12 },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  label: { flex: 1 },
});
