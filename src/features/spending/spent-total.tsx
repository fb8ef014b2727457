import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '../../domain/spending/parsed-transaction';
import { formatMoney } from '../../i18n/format-money';
import { Span, Text } from '../../ui/text';
import { TYPOGRAPHY } from '../../ui/theme';

type Props = { label: string; amountMinor: number; currency: Currency };

export function SpentTotal({ label, amountMinor, currency }: Props): ReactNode {
  const [units, decimals] = formatMoney(amountMinor, currency).split('.');
  return (
    <View accessible style={styles.total}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="display">
        {units}
        <Span color="onSurfaceVariant" style={styles.decimals}>{`.${decimals}`}</Span>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
  decimals: { fontSize: TYPOGRAPHY.titleLarge.fontSize },
});
