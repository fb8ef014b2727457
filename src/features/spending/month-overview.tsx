import receivedIcon from '@iconify-icons/material-symbols/south-west-rounded';
import netIcon from '@iconify-icons/material-symbols/swap-vert-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMerchantTotals } from '../../domain/ledger/summarize-spending';
import { formatMoney } from '../../i18n/format-money';
import { SectionHeader } from '../../ui/section-header';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { BudgetCard } from './budget-card';
import { CategorySection } from './category-section';
import { DailySpending } from './daily-spending';
import { FigureCard, FigureCardGrid } from './figure-card';
import { InsightSections } from './insight-sections';
import { MerchantRows } from './merchant-rows';

type Props = { month: MonthSpending; onEditBudget: () => void; onExport: () => void };

const TOP_MERCHANT_COUNT = 5;

export function MonthOverview({ month, onEditBudget, onExport }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency, receivedMinor, spentMinor } = month;
  const merchantTotals = listMerchantTotals(month.entries);
  const seeAllAction = {
    label: t('spending.seeAll'),
    onPress: () => router.push('/spending/merchants'),
  };
  return (
    <View>
      <View style={styles.totals}>
        <DailySpending month={month} />
        <FigureCardGrid>
          <FigureCard
            tone="success"
            icon={receivedIcon}
            label={t('spending.types.credit')}
            figure={formatMoney(receivedMinor, currency)}
          />
          <FigureCard
            icon={netIcon}
            label={t('spending.net')}
            figure={formatMoney(receivedMinor - spentMinor, currency, { hasPlusSign: true })}
          />
        </FigureCardGrid>
      </View>
      {merchantTotals.length > 0 && (
        <SectionHeader
          title={t('spending.topMerchants')}
          action={merchantTotals.length > TOP_MERCHANT_COUNT ? seeAllAction : undefined}
        />
      )}
      <MerchantRows totals={merchantTotals.slice(0, TOP_MERCHANT_COUNT)} currency={currency} />
      <CategorySection month={month} />
      <BudgetCard month={month} onPress={onEditBudget} />
      <InsightSections month={month} />
      <SectionHeader
        title={t('spending.allTransactions')}
        action={{ label: t('spending.export'), onPress: onExport }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: 14 } });
