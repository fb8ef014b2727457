import errorIcon from '@iconify-icons/material-symbols/error-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

type Props = { title?: string; message: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={errorIcon}
      tone="error"
      title={title ?? t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
