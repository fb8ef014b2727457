import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadSummary } from '../../database/threads/list-threads';
import { formatRowTime } from '../../i18n/format-date';
import { getThreadTitle } from '../../i18n/thread-title';
import { SimBadge } from '../../ui/badges';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { RowIndicators } from './row-indicators';
import { RowSnippet } from './row-snippet';

type Props = {
  summary: ThreadSummary;
  nowMs: number;
  simSlotIndex: number | null;
  isStarHidden: boolean;
};

/** At large text sizes the time and the indicators get a third line, so that the title fits. */
export function RowLines({ summary, nowMs, simSlotIndex, isStarHidden }: Props): ReactNode {
  const { thread, lastActivityAtMs } = summary;
  const isLargeText = useIsLargeText();
  const isUnread = thread.unreadCount > 0;
  const weight = isUnread ? 'semibold' : 'medium';
  const indicators = <RowIndicators thread={thread} isStarHidden={isStarHidden} />;
  const simAndTime = (
    <>
      {simSlotIndex !== null && <SimBadge slotIndex={simSlotIndex} />}
      <Text
        variant="label"
        weight={weight}
        color={isUnread ? 'primary' : 'onSurfaceVariant'}
        style={[styles.time, isLargeText && styles.leadingTime]}
      >
        {formatRowTime(lastActivityAtMs, nowMs)}
      </Text>
    </>
  );

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Text weight={weight} numberOfLines={1} style={styles.title}>
          {getThreadTitle(thread)}
        </Text>
        {!isLargeText && simAndTime}
      </View>
      <View style={styles.line}>
        <RowSnippet summary={summary} />
        {!isLargeText && indicators}
      </View>
      {isLargeText && (
        <View style={styles.line}>
          {simAndTime}
          {indicators}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 3 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  title: { flexShrink: 1, marginEnd: 'auto' },
  time: { flexShrink: 0 },
  leadingTime: { marginEnd: 'auto' },
});
