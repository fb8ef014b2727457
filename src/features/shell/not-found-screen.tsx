import brokenLinkIcon from '@iconify-icons/material-symbols/link-off-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={brokenLinkIcon}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
