import doneIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../i18n/backup-labels';
import { Banner } from '../../ui/banner';
import { navigateBack } from '../../ui/navigate-back';
import { closeBackup, type OpenedBackup } from '../../use-cases/restore/open-backup';
import { restoreBackup, type RestoreResult } from '../../use-cases/restore/restore-backup';
import { useServices } from '../data/services-context';
import { BackupPreview } from './backup-preview';
import { FactCard } from './fact-card';
import { ProgressView } from './progress-view';
import { RESTORE_ICONS } from './restore-kind';
import { StatusNote, StatusView } from './status-view';
import { useBackupTask } from './use-backup-task';

type Props = { backup: OpenedBackup; onChooseAnother: () => void };

/** Asks, restores with progress, and shows the result. */
export function OpenedBackupView({ backup, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runner = useBackupTask<RestoreResult>();
  const kind = backup.summary.createdAtMs === null ? 'import' : 'restore';

  function startRestore(): void {
    runner.startTask(async (task) => {
      const result = await restoreBackup(services, backup, task);
      if (result.failure === null) {
        await closeBackup(services, backup);
      }
      return result;
    });
  }

  if (runner.progress !== null) {
    return (
      <ProgressView
        icon={RESTORE_ICONS[kind]}
        progress={runner.progress}
        onCancel={runner.cancelTask}
      />
    );
  }
  if (runner.result === undefined) {
    return (
      <BackupPreview
        kind={kind}
        summary={backup.summary}
        onConfirm={startRestore}
        onChooseAnother={onChooseAnother}
      />
    );
  }

  const { addedCount, skippedCount, pausedScheduleCount, failure } = runner.result;
  const counts = (
    <FactCard
      facts={[
        { label: t('backup.restore.added'), value: addedCount },
        { label: t('backup.restore.skipped'), value: skippedCount },
      ]}
    />
  );
  if (failure !== null) {
    return (
      <StatusView
        icon={errorIcon}
        tone="warning"
        title={t(`backup.${kind}.stopped`)}
        message={getFailureMessage(failure)}
        action={{
          label: t('common.retry'),
          onPress: failure === 'notDefaultApp' ? runner.resetTask : startRestore,
        }}
        secondaryAction={{ label: t('common.close'), onPress: navigateBack }}
      >
        {counts}
        <StatusNote text={t('backup.restore.stoppedHint')} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon={doneIcon}
      tone="success"
      title={t(`backup.${kind}.complete`)}
      action={{ label: t('common.done'), onPress: navigateBack }}
    >
      {counts}
      {pausedScheduleCount > 0 && (
        <Banner
          icon={scheduleIcon}
          title={t('backup.restore.paused', { count: pausedScheduleCount })}
          action={{ label: t('backup.restore.review'), onPress: () => router.push('/scheduled') }}
        />
      )}
    </StatusView>
  );
}
