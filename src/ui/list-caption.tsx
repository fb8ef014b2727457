import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

/** A small caption above a run of rows, such as a day or a result count. */
export function ListCaption({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.caption}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: 4, paddingHorizontal: 16, paddingTop: 12 },
});
