import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_UNREAD_COUNT } from '../../database/threads/inbox-counts';
import type { Category } from '../../domain/classification/category';
import { isSilentCategory, type InboxTab } from '../../domain/threads/inbox-tabs';
import { CountBadge } from '../../ui/badges';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { DURATION_MS, RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';
import { useUnreadCount } from './use-inbox-counts';

type Props = { tabs: InboxTab[]; selectedName: Category; onSelect: (name: Category) => void };

type TabProps = { tab: InboxTab; isSelected: boolean; onPress: () => void };

const INDICATOR_TIMING = { duration: DURATION_MS.short };
const MAX_FONT_SCALE = 1.1;

export function TabBar({ tabs, selectedName, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => onSelect(tab.name)}
        />
      ))}
    </View>
  );
}

function Tab({ tab, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount(tab);
  const label = t(`common.categories.${tab.name}`);
  const labelWithCount =
    unreadCount < MAX_UNREAD_COUNT
      ? t('inbox.tabWithUnread', { tab: label, count: unreadCount })
      : t('inbox.tabWithManyUnread', { tab: label });
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, INDICATOR_TIMING),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.5, INDICATOR_TIMING) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={unreadCount === 0 ? label : labelWithCount}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Text
        variant="label"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </Text>
      <View style={styles.iconFrame}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]} />
        <Icon
          source={CATEGORY_ICONS[tab.name][isSelected ? 'filled' : 'outlined']}
          color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
        <CountBadge count={unreadCount} isMuted={isSilentCategory(tab.name)} style={styles.badge} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background, flexDirection: 'row', paddingHorizontal: 4 },
  // A tab is as wide as its label needs, so that a long label fits beside short ones.
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    flexDirection: 'column-reverse', // The label is read before the count, and drawn below it.
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    justifyContent: 'center',
    minHeight: SIZE.navigationBar,
    minWidth: 56,
    paddingHorizontal: 2,
  },
  iconFrame: { alignItems: 'center', height: 32, justifyContent: 'center', width: 56 },
  indicator: { backgroundColor: colors.primaryContainer, borderRadius: RADIUS.full },
  badge: { end: 2, minHeight: 18, minWidth: 18, position: 'absolute', top: -4 },
}));
