import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupTitle } from './group-title';
import { RADIUS } from './theme';

type Props = { title?: string; children: ReactNode };

/** Joins SettingsRow and SwitchRow children into one card on a Screen without a surface. */
export function SettingsGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupTitle title={title} style={styles.title} />}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, marginBottom: 16, marginHorizontal: 16 },
  title: { paddingHorizontal: 8, paddingTop: 2 },
  rows: { borderRadius: RADIUS.card, gap: 2, overflow: 'hidden' },
});
