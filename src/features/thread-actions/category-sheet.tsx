import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../domain/classification/category';
import type { Thread } from '../../domain/threads/thread';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { useMoveTargets } from './use-move-targets';

type Props = { thread: Thread; onSelect: (category: Category) => void; onDismiss: () => void };

export function CategorySheet({ thread, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const categories = useMoveTargets(thread);
  return (
    <BottomSheet title={t('inbox.actions.moveTo')} onDismiss={onDismiss}>
      {categories.map((category) => (
        <ActionRow
          key={category}
          icon={CATEGORY_ICONS[category].outlined}
          label={t(`common.categories.${category}`)}
          onPress={() => onSelect(category)}
        />
      ))}
    </BottomSheet>
  );
}
