import decreaseIcon from '@iconify-icons/material-symbols/trending-down-rounded';
import increaseIcon from '@iconify-icons/material-symbols/trending-up-rounded';
import { addDays } from 'date-fns/addDays';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { formatDate, formatMonth } from '../../i18n/format-date';
import { formatMoney } from '../../i18n/format-money';
import { formatPercent } from '../../i18n/format-number';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { MonthSpending } from '../../use-cases/spending/load-month-spending';
import { BarChart } from './bar-chart';
import { DaySelector } from './day-selector';
import { formatTotal } from './format-amounts';
import { SpentTotal } from './spent-total';

type ComparisonProps = { month: MonthSpending; isHidden: boolean };

/** The month's total above its chart. Touching a bar shows that day's total instead. */
export function DailySpending({ month }: { month: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const { currency, dailySpentMinor, monthStartMs } = month;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const highestMinor = Math.max(...dailySpentMinor);
  const highestIndex = dailySpentMinor.indexOf(highestMinor);
  const highlightedIndex = selectedIndex ?? highestIndex;
  const highlightedMinor = dailySpentMinor[highlightedIndex] ?? 0;
  const lastIndex = dailySpentMinor.length - 1;
  const formatDayAt = (index: number): string =>
    formatDate(addDays(monthStartMs, index).getTime(), monthStartMs);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedIndex(clamp(highlightedIndex + step, 0, lastIndex));
  }

  return (
    <View style={styles.section}>
      {selectedIndex === null ? (
        <SpentTotal
          label={t('spending.types.debit')}
          amountMinor={month.spentMinor}
          currency={currency}
        />
      ) : (
        <SpentTotal
          label={t('spending.spentOnDate', { date: formatDayAt(selectedIndex) })}
          amountMinor={highlightedMinor}
          currency={currency}
        />
      )}
      <MonthComparison month={month} isHidden={selectedIndex !== null} />
      <View
        accessible
        role="slider"
        aria-label={t('spending.dailyChart', {
          amount: formatMoney(highestMinor, currency),
          date: formatDayAt(highestIndex),
        })}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={highlightedIndex}
        aria-valuetext={`${formatDayAt(highlightedIndex)}, ${formatMoney(highlightedMinor, currency)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={selectAdjacentDay}
        style={styles.chart}
      >
        <DaySelector
          dayCount={dailySpentMinor.length}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        >
          <View style={selectedIndex !== null && styles.hidden}>
            <BarCaption month={month} index={highestIndex} />
          </View>
          <BarChart values={dailySpentMinor} highlightedIndex={highlightedIndex} height={84} />
        </DaySelector>
      </View>
    </View>
  );
}

/** The amount of the day at `index`. It starts at that bar and extends towards the chart's middle. */
function BarCaption({ month, index }: { month: MonthSpending; index: number }): ReactNode {
  const dayCount = month.dailySpentMinor.length;
  const isInFirstHalf = index < dayCount / 2;
  const outerDayCount = isInFirstHalf ? index : dayCount - 1 - index;
  return (
    <View
      aria-hidden
      style={[styles.caption, { flexDirection: isInFirstHalf ? 'row' : 'row-reverse' }]}
    >
      <View style={{ width: `${(100 * outerDayCount) / dayCount}%` }} />
      <Text variant="label" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
        {formatTotal(month.dailySpentMinor[index] ?? 0, month.currency)}
      </Text>
    </View>
  );
}

/** While `isHidden` it keeps its height, so that the chart does not move under the finger. */
function MonthComparison({ month, isHidden }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { changeFraction, isCurrentMonth, monthStartMs } = month;
  if (changeFraction === null) {
    return null;
  }
  const direction = changeFraction > 0 ? 'more' : 'less';
  const color = direction === 'more' ? 'warning' : 'success';
  return (
    <View aria-hidden={isHidden} style={[styles.comparison, isHidden && styles.hidden]}>
      <Icon
        source={direction === 'more' ? increaseIcon : decreaseIcon}
        size={16}
        color={color}
        isDirectional
      />
      <Text
        variant="bodySmall"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.comparisonText}
      >
        {t(isCurrentMonth ? `spending.${direction}SoFar` : `spending.${direction}ThanMonth`, {
          percent: formatPercent(Math.abs(changeFraction)),
          month: formatMonth(monthStartMs - 1),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingHorizontal: 16 },
  comparison: { alignItems: 'center', flexDirection: 'row', gap: 4, justifyContent: 'center' },
  hidden: { opacity: 0 },
  comparisonText: { flexShrink: 1 },
  chart: { marginHorizontal: 2, marginTop: 4 },
  caption: { paddingBottom: 2 },
});
