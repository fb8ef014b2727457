import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState, Skeleton } from '../../ui/loading-state';
import { RADIUS } from '../../ui/theme';

export function MessagesSkeleton(): ReactNode {
  return (
    <LoadingState>
      <View style={styles.bubbles}>
        <Skeleton width="58%" height={42} />
        <Skeleton width="66%" height={64} radius={RADIUS.bubble} style={styles.outgoing} />
        <Skeleton width="72%" height={86} radius={RADIUS.bubble} />
        <Skeleton width="38%" height={42} style={styles.outgoing} />
        <Skeleton width="52%" height={42} />
      </View>
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, gap: 12, justifyContent: 'flex-end', padding: 14 },
  outgoing: { alignSelf: 'flex-end' },
});
