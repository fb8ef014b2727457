import composeIcon from '@iconify-icons/material-symbols/edit-square-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { DURATION_MS } from '../../ui/theme';
import { useToastHeight } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { createThemedStyles } from '../../ui/use-theme';

const HEIGHT = 56;
const MARGIN = 16;
const BORDER_RADIUS = 18;
const TOAST_GAP = 8;
const OFFSET_TIMING = { duration: DURATION_MS.short };

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const NEW_MESSAGE_BUTTON_INSET = HEIGHT + 2 * MARGIN;

export function NewMessageButton({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('inbox.newMessage');
  const toastHeight = useToastHeight();
  const offset = toastHeight === 0 ? 0 : -(toastHeight + TOAST_GAP);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, OFFSET_TIMING) }],
  }));
  return (
    <Animated.View style={[styles.surface, offsetStyle]}>
      <Touchable aria-label={label} onPress={() => router.navigate('/new')} style={styles.button}>
        <Icon source={composeIcon} color="onPrimary" />
        {hasLabel && (
          <Text
            weight="medium"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.primary,
    borderRadius: BORDER_RADIUS,
    bottom: MARGIN,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    end: MARGIN,
    position: 'absolute',
  },
  button: {
    alignItems: 'center',
    borderRadius: BORDER_RADIUS,
    flexDirection: 'row',
    gap: 10,
    minHeight: HEIGHT,
    paddingHorizontal: 16,
  },
  label: { paddingEnd: 4 },
}));
