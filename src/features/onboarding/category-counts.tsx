import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countThreadsByCategory } from '../../database/threads/count-threads-by-category';
import { CATEGORY_ICONS, CATEGORY_TONES } from '../../ui/category-icons';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useServices } from '../data/services-context';

const LISTED_CATEGORIES = ['people', 'transactions', 'promotions', 'spam'] as const;

/** The number of threads per category, which grows while the import runs. */
export function CategoryCounts(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data: threadCounts } = useQuery({
    queryKey: ['threadCountsByCategory'],
    queryFn: () => countThreadsByCategory(database),
  });

  return (
    <View style={styles.grid}>
      {LISTED_CATEGORIES.map((category) => (
        <View key={category} accessible style={styles.cell}>
          <IconTile
            icon={CATEGORY_ICONS[category].filled}
            tone={CATEGORY_TONES[category]}
            size={36}
          />
          <View style={styles.lines}>
            <Text variant="bodySmall" weight="medium">
              {t(`common.categories.${category}`)}
            </Text>
            <Text variant="label" weight="regular" color="onSurfaceVariant">
              {t('onboarding.import.threadCount', { count: threadCounts?.[category] ?? 0 })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  cell: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    maxWidth: '100%',
    minWidth: '50%',
    paddingEnd: 6,
  },
  lines: { flexShrink: 1 },
});
