import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './theme';

type Props = {
  label: string;
  description?: string;
  color?: ColorName;
  weight?: 'regular' | 'medium';
};

/** The one or two lines of text that fill the middle of a row. */
export function RowText({ label, description, color, weight }: Props): ReactNode {
  return (
    <View style={styles.lines}>
      <Text color={color} weight={weight}>
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexGrow: 1, flexShrink: 1 } });
