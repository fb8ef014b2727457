import backupIcon from '@iconify-icons/material-symbols/backup-rounded';
import backedUpIcon from '@iconify-icons/material-symbols/cloud-done-rounded';
import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import restoreIcon from '@iconify-icons/material-symbols/settings-backup-restore-rounded';
import importIcon from '@iconify-icons/material-symbols/upload-file-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFailureMessage } from '../../i18n/backup-labels';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorState } from '../../ui/error-state';
import { Illustration } from '../../ui/illustration';
import { LoadingState, SkeletonCards } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow } from '../../ui/settings-rows';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/use-theme';
import {
  deliverLocalBackup,
  type BackupDestination,
  type BackupResult,
} from '../../use-cases/backup/run-backup';
import { useServices } from '../data/services-context';
import { ExactAlarmBanner } from '../scheduled/exact-alarm-banner';
import { AutomaticBackupGroup } from './automatic-backup-group';
import { BackupRunView } from './backup-run-view';
import { LocalBackupGroup } from './local-backup-group';
import { useBackupState } from './use-backup-state';
import { useBackupTask } from './use-backup-task';
import { useLastBackupLabel } from './use-last-backup-label';

type OverviewProps = { onDeliver: (destination: BackupDestination) => void };

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runner = useBackupTask<BackupResult>();

  function startDelivery(destination: BackupDestination): void {
    runner.startTask((task) => deliverLocalBackup(services, destination, task));
  }

  return (
    <Screen title={t('backup.title')} hasSurface={!runner.isIdle} isScrollable>
      {runner.isIdle ? (
        <BackupOverview onDeliver={startDelivery} />
      ) : (
        <BackupRunView runner={runner} onDone={runner.resetTask} />
      )}
    </Screen>
  );
}

function BackupOverview({ onDeliver }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateQuery = useBackupState();
  const lastBackupLabel = useLastBackupLabel();
  if (stateQuery.isPending) {
    return (
      <LoadingState>
        <SkeletonCards rowCounts={[3, 2, 2]} color="surface" />
      </LoadingState>
    );
  }
  if (stateQuery.isError) {
    return <ErrorState message={t('common.startFailed')} onRetry={stateQuery.refetch} />;
  }

  const { lastBackupAtMs, lastFailure, localBackup, location, nextDailyAtMs } = stateQuery.data;
  const hasBackup = lastBackupAtMs !== null;
  const openNewBackup = (): void => router.push('/backup/create');
  return (
    <>
      {lastFailure !== null && (
        <Banner
          icon={offlineIcon}
          title={t(`backup.result.${lastFailure.outcome}`)}
          message={getFailureMessage(lastFailure.cause)}
          action={{
            label: t('common.retry'),
            onPress:
              lastFailure.outcome === 'notUploaded' ? () => onDeliver('location') : openNewBackup,
          }}
          style={styles.banner}
        />
      )}
      <SettingsGroup>
        <View style={styles.status}>
          <Illustration
            icon={hasBackup ? backedUpIcon : backupIcon}
            tone={hasBackup ? 'success' : 'primary'}
            size={88}
          />
          <Text role="heading" variant="title" isCentered style={styles.spaced}>
            {lastBackupLabel}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
            {t('backup.intro')}
          </Text>
          <Button label={t('backup.backUpNow')} onPress={openNewBackup} style={styles.spaced} />
        </View>
      </SettingsGroup>
      {localBackup && (
        <LocalBackupGroup backup={localBackup} location={location} onDeliver={onDeliver} />
      )}
      <AutomaticBackupGroup state={stateQuery.data} />
      {nextDailyAtMs !== null && (
        <ExactAlarmBanner
          title={t('backup.daily.inexactTitle')}
          message={t('backup.daily.inexactMessage')}
          style={styles.banner}
        />
      )}
      <SettingsGroup title={t('backup.restore.title')}>
        <SettingsRow
          icon={restoreIcon}
          label={t('backup.restore.row')}
          description={t('backup.restore.rowHint')}
          onPress={() => router.push('/backup/restore')}
        />
        <SettingsRow
          icon={importIcon}
          label={t('backup.import.row')}
          description={t('backup.import.rowHint')}
          onPress={() => router.push('/backup/import')}
        />
      </SettingsGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { marginBottom: 16, marginHorizontal: 16 },
  status: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    gap: 6,
    padding: 24,
    paddingBottom: 20,
  },
  spaced: { marginTop: 8 },
}));
