import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listCategoryTotals } from '../../domain/ledger/summarize-spending';
import { formatPercent } from '../../i18n/format-number';
import { SectionHeader } from '../../ui/section-header';
import { RADIUS, CHART_COLORS } from '../../ui/theme';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { AmountRow } from './amount-row';
import { CATEGORY_TILES } from './entry-appearance';
import { formatTotal } from './format-amounts';

export function CategorySection({ month }: { month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const totals = listCategoryTotals(month.entries);
  if (totals.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('spending.categoriesTitle')} />
      <View style={styles.bar}>
        {totals.map(({ category, spentMinor }) => (
          <View
            key={category}
            style={[
              styles.segment,
              { backgroundColor: CHART_COLORS[CATEGORY_TILES[category].tone], flex: spentMinor },
            ]}
          />
        ))}
      </View>
      {totals.map(({ category, spentMinor }) => (
        <AmountRow
          key={category}
          tile={CATEGORY_TILES[category]}
          title={t(`spending.categories.${category}`)}
          description={formatPercent(spentMinor / month.spentMinor)}
          amount={formatTotal(spentMinor, month.currency)}
          onPress={() => router.push({ pathname: '/spending/history', params: { category } })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginBottom: 8, paddingHorizontal: 16 },
  segment: { borderRadius: RADIUS.groupedCorner, height: 16, minWidth: 6, opacity: 0.76 },
});
