import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format-number';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

/** A fact whose `value` is null is not shown. */
type Fact = { label: string; value: string | number | null };

export function FactCard({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {facts.map(
        ({ label, value }) =>
          value !== null && (
            <View key={label} accessible style={styles.row}>
              <Text color="onSurfaceVariant">{label}</Text>
              <Text weight="medium">{typeof value === 'number' ? formatNumber(value) : value}</Text>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { columnGap: 16, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
