import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isolateLeftToRight } from '../i18n/bidi';
import { Text } from './text';
import { RADIUS } from './theme';
import { createThemedStyles } from './use-theme';

type CountBadgeProps = { count: number; isMuted?: boolean; style?: StyleProp<ViewStyle> };

type SimBadgeProps = { slotIndex: number; isProminent?: boolean };

const MAX_COUNT = 99;
const MAX_FONT_SCALE = 1.3;

/** Renders nothing for a `count` of 0. The parent's label must state the count. */
export function CountBadge({ count, isMuted = false, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, isMuted && styles.mutedCount, style]}>
      <Text
        variant="label"
        weight="semibold"
        color={isMuted ? 'surface' : 'onPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {count > MAX_COUNT ? isolateLeftToRight(`${MAX_COUNT}+`) : count}
      </Text>
    </View>
  );
}

export function SimBadge({ slotIndex, isProminent = false }: SimBadgeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = slotIndex + 1;
  return (
    <View
      role="img"
      aria-label={t('common.sim', { number })}
      style={[styles.sim, isProminent && styles.prominentSim]}
    >
      <Text
        variant="label"
        weight="semibold"
        color={isProminent ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={!isProminent && styles.simNumber}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  count: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.full,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: 5,
  },
  mutedCount: { backgroundColor: colors.onSurfaceVariant },
  sim: {
    alignItems: 'center',
    backgroundColor: colors.surfaceContainerHigh,
    borderRadius: 3,
    borderTopRightRadius: 6,
    justifyContent: 'center',
    minHeight: 16,
    minWidth: 13,
  },
  prominentSim: { backgroundColor: colors.primaryContainer, minHeight: 21, minWidth: 17 },
  simNumber: { fontSize: 10 },
}));
