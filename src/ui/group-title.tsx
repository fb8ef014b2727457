import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './text';

type Props = { title: string; style?: StyleProp<TextStyle> };

/** The heading of a card of rows or options. */
export function GroupTitle({ title, style }: Props): ReactNode {
  return (
    <Text role="heading" variant="bodySmall" weight="semibold" color="primary" style={style}>
      {title}
    </Text>
  );
}
