import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Button } from './button';
import { Text } from './text';
import { SIZE } from './theme';

type Props = { title: string; action?: Action };

export function SectionHeader({ title, action }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginTop: 4,
    minHeight: SIZE.touchTarget,
    paddingEnd: 4,
    paddingStart: 16,
  },
  title: { flex: 1 },
});
