import backupIcon from '@iconify-icons/material-symbols/backup-rounded';
import doneIcon from '@iconify-icons/material-symbols/check-circle-rounded';
import notSavedIcon from '@iconify-icons/material-symbols/cloud-off-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../i18n/backup-labels';
import { formatFileSize } from '../../i18n/format-number';
import { deliverLocalBackup, type BackupResult } from '../../use-cases/backup/run-backup';
import { useServices } from '../data/services-context';
import { FactCard } from './fact-card';
import { ProgressView } from './progress-view';
import { StatusNote, StatusView } from './status-view';
import type { TaskRunner } from './use-backup-task';

type Props = { runner: TaskRunner<BackupResult>; onDone: () => void };

/** The progress of a backup, and then its result or error. */
export function BackupRunView({ runner, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const closeAction = { label: t('common.close'), onPress: onDone };

  if (runner.progress !== null) {
    return (
      <ProgressView icon={backupIcon} progress={runner.progress} onCancel={runner.cancelTask} />
    );
  }
  if (runner.result === undefined) {
    return (
      <StatusView
        icon={errorIcon}
        tone="error"
        title={t('backup.result.notFinished')}
        message={getFailureMessage(runner.failure ?? 'unexpected')}
        action={{ label: t('common.retry'), onPress: runner.retryTask }}
        secondaryAction={closeAction}
      />
    );
  }

  const { backup, destination, failure } = runner.result;
  if (failure !== null) {
    return (
      <StatusView
        icon={notSavedIcon}
        tone="warning"
        title={t(
          destination === 'location' ? 'backup.result.notUploaded' : 'backup.result.notSaved',
        )}
        message={getFailureMessage(failure)}
        action={{
          label: t('common.retry'),
          onPress: () =>
            runner.startTask((task) => deliverLocalBackup(services, destination, task)),
        }}
        secondaryAction={closeAction}
      >
        <StatusNote text={t('backup.result.keptLocally')} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon={doneIcon}
      tone="success"
      title={t(destination === 'share' ? 'backup.result.shared' : 'backup.result.saved')}
      message={destination === 'share' ? t('backup.result.sharedHint') : undefined}
      action={{ label: t('common.done'), onPress: onDone }}
    >
      <FactCard
        facts={[
          { label: t('backup.summary.messages'), value: backup.messageCount },
          { label: t('backup.result.size'), value: formatFileSize(backup.sizeBytes) },
          {
            label: t('backup.summary.missingAttachments'),
            value: backup.missingAttachmentCount || null,
          },
        ]}
      />
    </StatusView>
  );
}
