import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { formatMoney } from '../../i18n/format-money';
import { CATEGORY_ICONS, CATEGORY_TONES } from '../../ui/category-icons';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
import { useServices } from '../data/services-context';

const CARDS = [
  { category: 'people', translateX: -20, rotate: '-3deg' },
  { category: 'transactions', translateX: 22, rotate: '2deg' },
  { category: 'promotions', translateX: -14, rotate: '-1.5deg' },
  { category: 'spam', translateX: 18, rotate: '3deg' },
] as const;

const ENTRY_INTERVAL_MS = 90;
const FULL_HEIGHT = 390;
const MIN_HEIGHT = 200;

/** An illustration of one sorted message per category, scaled down to the height that is left. */
export function ExampleCards(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(FULL_HEIGHT);
  const scale = Math.min(1, height / FULL_HEIGHT);
  const isInIndia = useServices().telephony.getCountryCode(null) === 'IN';
  const amount = isInIndia
    ? formatMoney(125_000, 'INR', { decimals: 'never' })
    : formatMoney(4_250, 'USD');

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      <View style={[styles.cards, { transform: [{ scale }] }]}>
        {CARDS.map(({ category, translateX, rotate }, index) => (
          <Animated.View key={category} entering={FadeInDown.delay(index * ENTRY_INTERVAL_MS)}>
            <View style={[styles.card, { transform: [{ translateX }, { rotate }] }]}>
              <IconTile
                icon={CATEGORY_ICONS[category].filled}
                tone={CATEGORY_TONES[category]}
                size={48}
              />
              <View style={styles.lines}>
                <Text
                  allowFontScaling={false}
                  variant="label"
                  weight="semibold"
                  color={CATEGORY_TONES[category]}
                >
                  {t(`common.categories.${category}`)}
                </Text>
                <Text allowFontScaling={false} weight="medium">
                  {t(`onboarding.examples.${category}`, { amount })}
                </Text>
              </View>
            </View>
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexGrow: 1, minHeight: MIN_HEIGHT },
  cards: {
    alignItems: 'center',
    gap: 12,
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 24px -6px ${colors.shadow}`,
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    width: 300,
  },
  lines: { flex: 1 },
}));
