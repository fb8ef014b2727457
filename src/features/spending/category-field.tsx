import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SPENDING_CATEGORIES,
  type SpendingCategory,
} from '../../domain/merchants/spending-category';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { CATEGORY_TILES } from './entry-appearance';

type Props = { value: SpendingCategory; onChange: (category: SpendingCategory) => void };

export function CategoryField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('spending.columns.category');
  return (
    <View role="group" aria-label={label}>
      <Text variant="bodySmall" weight="medium" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <View style={styles.chips}>
        {SPENDING_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_TILES[category].icon}
            label={t(`spending.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4 },
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
