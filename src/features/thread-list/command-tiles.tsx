import { chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import type { ThreadCommand } from '../thread-actions/thread-commands';

/** One row of tiles, or two equal columns when their labels do not fit in a row. */
export function CommandTiles({ commands }: { commands: ThreadCommand[] }): ReactNode {
  const styles = useStyles();
  const [hasWrapped, setHasWrapped] = useState(false);
  return (
    <View style={styles.tiles}>
      {chunk(commands, 2).map((pair, pairIndex) => (
        <View
          key={pairIndex}
          onLayout={({ nativeEvent }) => nativeEvent.layout.y > 0 && setHasWrapped(true)}
          style={[styles.tilePair, hasWrapped && styles.fullWidthPair]}
        >
          {pair.map(({ icon, label, onPress }) => (
            <Touchable
              key={label}
              onPress={onPress}
              style={[styles.tile, hasWrapped && styles.halfWidthTile]}
            >
              <Icon source={icon} />
              <Text variant="bodySmall" weight="medium" isCentered style={styles.tileLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16 },
  tilePair: { flexDirection: 'row', flexGrow: 1, gap: 8, maxWidth: '100%' },
  fullWidthPair: { width: '100%' },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainer,
    borderRadius: 20,
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  halfWidthTile: { flexBasis: 0 },
  tileLabel: { minWidth: 56 },
}));
