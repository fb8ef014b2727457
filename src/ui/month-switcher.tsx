import previousIcon from '@iconify-icons/material-symbols/chevron-left-rounded';
import nextIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonthAndYear } from '../i18n/format-date';
import { IconButton } from './icon-button';
import { Text } from './text';

type Props = {
  monthStartMs: number;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (monthCount: -1 | 1) => void;
};

export function MonthSwitcher({
  monthStartMs,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={previousIcon}
        isDirectional
        isDisabled={!hasPrevious}
        label={t('common.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <Text
        maxFontSizeMultiplier={1.5}
        role="heading"
        aria-live="polite"
        weight="medium"
        isCentered
        style={styles.title}
      >
        {formatMonthAndYear(monthStartMs)}
      </Text>
      <IconButton
        icon={nextIcon}
        isDirectional
        isDisabled={!hasNext}
        label={t('common.nextMonth')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 8, paddingTop: 6 },
  title: { flex: 1 },
});
