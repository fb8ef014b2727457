import backupIcon from '@iconify-icons/material-symbols/backup-outline-rounded';
import blockIcon from '@iconify-icons/material-symbols/block-outline';
import permissionsIcon from '@iconify-icons/material-symbols/verified-user-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listBlockedSenders } from '../../database/blocked-senders';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { AdPrivacyRow } from '../ads/ad-privacy-row';
import { AppLockRows } from '../app-lock/app-lock-rows';
import { useLastBackupLabel } from '../backup/use-last-backup-label';
import { useServices } from '../data/services-context';

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <SettingsGroup title={t('settings.groups.privacy')}>
      <AppLockRows />
      <BlockedSendersRow />
      <SettingsRow
        icon={backupIcon}
        label={t('backup.title')}
        description={lastBackupLabel}
        onPress={() => router.navigate('/backup')}
      />
      <SettingsRow
        icon={permissionsIcon}
        label={t('permissions.title')}
        description={t('permissions.description')}
        onPress={() => router.navigate('/settings/permissions')}
      />
      <AdPrivacyRow />
    </SettingsGroup>
  );
}

function BlockedSendersRow(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data: description } = useQuery({
    queryKey: ['blockedSenders'],
    queryFn: () => listBlockedSenders(database),
    select: ({ length: count }) =>
      count === 0 ? t('settings.blocked.none') : t('settings.blocked.count', { count }),
  });
  return (
    <SettingsRow
      icon={blockIcon}
      label={t('settings.blocked.title')}
      description={description}
      onPress={() => router.navigate('/blocked')}
    />
  );
}
