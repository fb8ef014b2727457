import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../ui/loading-state';
import { RADIUS } from '../../ui/theme';

const BAR_HEIGHTS = [28, 52, 36, 84, 44, 24, 62, 40, 70, 32, 48, 58];
const ROW_WIDTH_PERCENTS = [84, 66, 52, 40, 30];

/** The shapes of a total, its chart and the rows below. */
export function SpendingSkeleton(): ReactNode {
  return (
    <View style={styles.content}>
      <Skeleton width={110} height={14} style={styles.centered} />
      <Skeleton width={190} height={40} radius={RADIUS.chip} style={styles.centered} />
      <View style={styles.chart}>
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width={16} height={height} radius={RADIUS.groupedCorner} />
        ))}
      </View>
      <BarRows />
    </View>
  );
}

export function MerchantsSkeleton(): ReactNode {
  return (
    <View style={styles.content}>
      <Skeleton width={110} height={14} style={styles.centered} />
      <BarRows />
    </View>
  );
}

function BarRows(): ReactNode {
  return ROW_WIDTH_PERCENTS.map((percent) => (
    <View key={percent} style={styles.row}>
      <Skeleton width={40} height={40} radius={RADIUS.chip} />
      <Skeleton width={`${percent}%`} height={12} />
    </View>
  ));
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
  centered: { alignSelf: 'center' },
  chart: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: 16,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: 14 },
});
