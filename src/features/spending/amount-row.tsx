import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Tile } from './entry-appearance';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  tile: Tile;
  title: string;
  description?: string;
  amount: string;
  amountColor?: ColorName;
  /** Drawn below the title and the amount. */
  children?: ReactNode;
};

/** Below this width the amount wraps under the title. */
const MIN_TITLE_WIDTH = 100;

export function AmountRow({
  tile,
  title,
  description,
  amount,
  amountColor,
  children,
  ...touchableProps
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <IconTile {...tile} size={description === undefined ? 40 : 44} />
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Text weight="medium" numberOfLines={1}>
              {title}
            </Text>
            {description !== undefined && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {description}
              </Text>
            )}
          </View>
          <Text weight="semibold" color={amountColor}>
            {amount}
          </Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  content: { flex: 1, gap: 6 },
  line: { alignItems: 'center', columnGap: 12, flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
