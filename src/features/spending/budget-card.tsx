import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../i18n/format-money';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { useSettings } from '../data/use-settings';
import { formatTotal } from './format-amounts';

type Props = { month: MonthSpending; onPress: () => void };

export function BudgetCard({ month: { currency, spentMinor }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const budgetMinor = useSettings().monthlyBudgetsMinor[currency];
  const isOverBudget = budgetMinor !== undefined && spentMinor > budgetMinor;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Text weight="medium">{t('spending.budget.title')}</Text>
        {budgetMinor === undefined ? (
          <Text variant="bodySmall" weight="medium" color="primary">
            {t('spending.budget.set')}
          </Text>
        ) : (
          <Text variant="bodySmall" color={isOverBudget ? 'error' : 'onSurfaceVariant'}>
            {t(isOverBudget ? 'spending.budget.over' : 'spending.budget.left', {
              amount: formatTotal(Math.abs(budgetMinor - spentMinor), currency),
              budget: formatMoney(budgetMinor, currency, { decimals: 'auto' }),
            })}
          </Text>
        )}
      </View>
      {budgetMinor !== undefined && (
        <ProgressBar
          fraction={spentMinor / budgetMinor}
          color={isOverBudget ? 'error' : 'primary'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: 16, marginTop: 12 },
  line: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
