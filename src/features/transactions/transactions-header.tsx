import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthSummaryCard } from './month-summary-card';
import { TrackerCards } from './tracker-cards';

export function TransactionsHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <MonthSummaryCard />
      <TrackerCards />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingBottom: 6, paddingTop: 16 } });
