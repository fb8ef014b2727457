import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS } from './theme';

type Props = { title?: string; children: ReactNode };

/** Joins SettingsRow and SwitchRow children into one card on a Screen without a surface. */
export function SettingsGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="bodySmall"
          weight="semibold"
          color="primary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, marginBottom: 16, marginHorizontal: 16 },
  title: { paddingHorizontal: 8, paddingTop: 2 },
  rows: { borderRadius: RADIUS.card, gap: 2, overflow: 'hidden' },
});
