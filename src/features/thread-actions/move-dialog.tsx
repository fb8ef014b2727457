import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../domain/classification/category';
import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { RuleExtent } from '../../use-cases/threads/apply-sender-rule';
import { ExtentChoice } from './extent-choice';

type Props = {
  thread: Thread;
  category: Category;
  onConfirm: (extent: RuleExtent) => void;
  onDismiss: () => void;
};

export function MoveDialog({ thread, category, onConfirm, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [extent, setExtent] = useState<RuleExtent>('similarMessages');
  return (
    <ConfirmDialog
      title={t('inbox.move.title', { category: t(`common.categories.${category}`) })}
      message={t('inbox.move.message', { name: getThreadTitle(thread) })}
      confirmLabel={t('inbox.move.confirm')}
      onConfirm={() => onConfirm(extent)}
      onDismiss={onDismiss}
    >
      <ExtentChoice thread={thread} extent={extent} onChange={setExtent} />
    </ConfirmDialog>
  );
}
