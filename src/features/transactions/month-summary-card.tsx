import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonth } from '../../i18n/format-date';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { LoadingState, Skeleton } from '../../ui/loading-state';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { useServices } from '../data/services-context';
import { BarChart } from '../spending/bar-chart';
import { formatTotal } from '../spending/format-amounts';
import { monthOffsetAtom, useMonthSpending } from '../spending/use-month-spending';

const CHART_DAY_COUNT = 8;

export function MonthSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServices().clock.getTimeMs();
  const monthQuery = useMonthSpending(0);
  const hasChart = !useIsLargeText();
  const setMonthOffset = useSetAtom(monthOffsetAtom);

  function openSpending(): void {
    setMonthOffset(0);
    router.push('/spending');
  }

  return (
    <Card tone="primary" onPress={openSpending} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodySmall" weight="medium" color="onPrimaryContainer" style={styles.title}>
          {t('spending.spentInMonth', { month: formatMonth(nowMs) })}
        </Text>
        <View style={styles.link}>
          {hasChart && (
            <Text variant="bodySmall" weight="medium" color="onPrimaryContainer">
              {t('spending.title')}
            </Text>
          )}
          <Icon source={chevronIcon} size={20} color="onPrimaryContainer" isDirectional />
        </View>
      </View>
      {monthQuery.isPending && <FiguresSkeleton />}
      {monthQuery.isSuccess && (
        <View style={styles.line}>
          <MonthFigures month={monthQuery.data} />
          {hasChart && <RecentDaysChart month={monthQuery.data} nowMs={nowMs} />}
        </View>
      )}
      {monthQuery.isError && (
        <View style={styles.error}>
          <Icon source={errorIcon} color="onPrimaryContainer" />
          <Text color="onPrimaryContainer" style={styles.errorText}>
            {t('spending.loadFailed')}
          </Text>
        </View>
      )}
    </Card>
  );
}

function FiguresSkeleton(): ReactNode {
  const style = [styles.skeleton, { backgroundColor: useTheme().colors.onPrimaryContainer }];
  return (
    <LoadingState>
      <Skeleton width={150} height={32} radius={RADIUS.chip} style={style} />
      <Skeleton width={110} height={12} style={style} />
    </LoadingState>
  );
}

function MonthFigures({ month }: { month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.figures}>
      <Text variant="display" color="onPrimaryContainer">
        {formatTotal(month.spentMinor, month.currency)}
      </Text>
      <Text variant="bodySmall" color="onPrimaryContainer">
        {t('spending.amountReceived', { amount: formatTotal(month.receivedMinor, month.currency) })}
      </Text>
    </View>
  );
}

function RecentDaysChart({ month, nowMs }: { month: MonthSpending; nowMs: number }): ReactNode {
  const todayIndex = new Date(nowMs).getDate() - 1;
  const firstIndex = Math.max(0, todayIndex + 1 - CHART_DAY_COUNT);
  return (
    <BarChart
      values={month.dailySpentMinor.slice(firstIndex, firstIndex + CHART_DAY_COUNT)}
      highlightedIndex={todayIndex - firstIndex}
      height={52}
      color="onPrimaryContainer"
      style={styles.chart}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginHorizontal: 16, minHeight: 124, paddingHorizontal: 20, paddingTop: 18 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
  error: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: 12 },
  errorText: { flex: 1 },
  skeleton: { marginBottom: 7, opacity: 0.16 },
  figures: { flexShrink: 1 },
  line: {
    alignItems: 'flex-end',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  link: { alignItems: 'center', flexDirection: 'row', gap: 2, marginEnd: -6 },
  chart: { flexBasis: 64, flexGrow: 1, marginBottom: 4, maxWidth: 118 },
});
