import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import archiveIcon from '@iconify-icons/material-symbols/folder-zip-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBackupFailure } from '../../domain/backup/backup-error';
import { getLocationName, type BackupLocation } from '../../domain/backup/backup-state';
import { getFailureMessage } from '../../i18n/backup-labels';
import { formatDateTime } from '../../i18n/format-date';
import { formatFileSize } from '../../i18n/format-number';
import { ActionRow } from '../../ui/action-row';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { GroupTitle } from '../../ui/group-title';
import { LoadingState, Skeleton } from '../../ui/loading-state';
import { RADIUS } from '../../ui/theme';
import { listStoredBackups } from '../../use-cases/backup/backup-location';
import type { BackupSource } from '../../use-cases/restore/open-backup';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';
import { useBackupState } from './use-backup-state';

type Props = { onSelect: (source: BackupSource) => void };

/** Renders nothing without a backup location. */
export function StoredBackupList({ onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const location = useBackupState().data?.location;
  if (!location) {
    return null;
  }
  return (
    <View style={styles.section}>
      <GroupTitle
        title={t('backup.restore.storedIn', { name: getLocationName(location) })}
        style={styles.title}
      />
      <StoredBackupRows location={location} onSelect={onSelect} />
    </View>
  );
}

function StoredBackupRows({ location, onSelect }: Props & { location: BackupLocation }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const backupsQuery = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'storedBackups', location],
    queryFn: () => listStoredBackups(services),
  });

  if (backupsQuery.isPending) {
    return (
      <LoadingState>
        <Skeleton width="100%" height={72} radius={RADIUS.card} />
      </LoadingState>
    );
  }
  if (backupsQuery.isError) {
    return (
      <Banner
        icon={offlineIcon}
        title={getFailureMessage(getBackupFailure(backupsQuery.error))}
        action={{ label: t('common.retry'), onPress: () => void backupsQuery.refetch() }}
      />
    );
  }
  if (backupsQuery.data.length === 0) {
    return <Banner icon={archiveIcon} tone="neutral" title={t('backup.restore.noneStored')} />;
  }
  return (
    <Card style={styles.card}>
      {backupsQuery.data.map(({ id, createdAtMs, sizeBytes }) => (
        <ActionRow
          key={id}
          icon={archiveIcon}
          label={formatDateTime(createdAtMs)}
          description={formatFileSize(sizeBytes)}
          onPress={() => onSelect({ type: 'location', id, sizeBytes })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 8 },
  card: { overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 6 },
});
