import previousIcon from '@iconify-icons/material-symbols/chevron-left-rounded';
import nextIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonthAndYear } from '../../i18n/format-date';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { monthOffsetAtom } from './use-month-spending';

export function MonthSwitcher({ monthStartMs }: { monthStartMs: number }): ReactNode {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useAtom(monthOffsetAtom);
  return (
    <View style={styles.row}>
      <IconButton
        icon={previousIcon}
        isDirectional
        label={t('spending.previousMonth')}
        onPress={() => setMonthOffset(monthOffset - 1)}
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
        isDisabled={monthOffset === 0}
        label={t('spending.nextMonth')}
        onPress={() => setMonthOffset(monthOffset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 8, paddingTop: 6 },
  title: { flex: 1 },
});
