import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';

type Props<Item> = {
  items: Item[];
  /** Explains the list, above its rows. */
  note: string;
  getKey: (item: Item) => string;
  renderRowContent: (item: Item) => ReactNode;
};

export function BlockList<Item>({ items, note, getKey, renderRowContent }: Props<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRowContent(item)}</View>}
      ListHeaderComponent={
        <View style={styles.note}>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {note}
          </Text>
        </View>
      }
      recycleItems
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  note: { paddingHorizontal: 20, paddingVertical: 10 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingEnd: 8,
    paddingStart: 16,
    paddingVertical: 10,
  },
});
