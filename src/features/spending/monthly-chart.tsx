import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonth } from '../../i18n/format-date';
import { formatMoney } from '../../i18n/format-money';
import { getDateTimeFormat } from '../../i18n/intl-formats';
import { Text } from '../../ui/text';
import type { SpendingHistory } from '../../use-cases/spending/load-spending-history';
import { BarChart } from './bar-chart';
import { SpentTotal } from './spent-total';

export function MonthlyChart({
  history: { currency, months },
}: {
  history: SpendingHistory;
}): ReactNode {
  const { t } = useTranslation();
  const lastMonth = months.at(-1);
  const highestMonth = maxBy(months, ({ spentMinor }) => spentMinor);
  if (lastMonth === undefined || highestMonth === undefined) {
    return null;
  }
  return (
    <View style={styles.chart}>
      <SpentTotal
        label={t('spending.spentInMonth', { month: formatMonth(lastMonth.monthStartMs) })}
        amountMinor={lastMonth.spentMinor}
        currency={currency}
      />
      <BarChart
        values={months.map(({ spentMinor }) => spentMinor)}
        highlightedIndex={months.length - 1}
        height={96}
        accessibilityLabel={t('spending.monthlyChart', {
          amount: formatMoney(highestMonth.spentMinor, currency),
          month: formatMonth(highestMonth.monthStartMs),
        })}
      />
      <View style={styles.labels}>
        {months.map(({ monthStartMs, spentMinor }) => (
          <View key={monthStartMs} accessible style={styles.label}>
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {getDateTimeFormat({ month: 'short' }).format(monthStartMs)}
            </Text>
            <Text
              variant="label"
              color="onSurfaceVariant"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
            >
              {formatMoney(spentMinor, currency, { decimals: 'never' })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8, paddingBottom: 8, paddingHorizontal: 8, paddingTop: 20 },
  labels: { flexDirection: 'row' },
  label: { alignItems: 'center', flex: 1 },
});
