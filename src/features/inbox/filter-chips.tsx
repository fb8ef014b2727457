import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThreadSubset } from '../../database/threads/list-threads';
import { Chip, ChipRow } from '../../ui/chip';
import { useScheduledCount } from './use-inbox-counts';

type Props = {
  subset: ThreadSubset;
  isTabEmpty: boolean;
  onChange: (subset: ThreadSubset) => void;
};

const SUBSETS: ThreadSubset[] = ['all', 'unread', 'starred'];

export function FilterChips({ subset, isTabEmpty, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const scheduledCount = useScheduledCount();
  if (isTabEmpty && scheduledCount === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <ChipRow>
        {SUBSETS.map((option) => (
          <Chip
            key={option}
            label={t(`inbox.filters.${option}`)}
            isSelected={option === subset}
            onPress={() => onChange(option === subset ? 'all' : option)}
          />
        ))}
        <Chip
          icon={scheduleIcon}
          label={
            scheduledCount === 0
              ? t('inbox.filters.scheduled')
              : t('inbox.filters.scheduledWithCount', { total: scheduledCount })
          }
          onPress={() => router.navigate('/scheduled')}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: 9 } });
