import errorIcon from '@iconify-icons/material-symbols/error-rounded';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFileFailure } from '../../domain/backup/backup-error';
import { getFailureMessage } from '../../i18n/backup-labels';
import { Screen } from '../../ui/screen';
import {
  closeBackup,
  openBackup,
  type BackupSource,
  type OpenedBackup,
} from '../../use-cases/restore/open-backup';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { OpenedBackupView } from './opened-backup-view';
import { ProgressView } from './progress-view';
import { RESTORE_ICONS, type RestoreKind } from './restore-kind';
import { StatusNote, StatusView } from './status-view';
import { StoredBackupList } from './stored-backup-list';
import { useBackupTask } from './use-backup-task';
import { usePasswordPrompt } from './use-password-prompt';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.restore.title')} isScrollable>
      <RestoreFlow kind="restore" />
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.import.title')} isScrollable>
      <RestoreFlow kind="import" />
    </Screen>
  );
}

/** `kind` selects only the introduction: either screen opens either kind of file. */
function RestoreFlow({ kind }: { kind: RestoreKind }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const runner = useBackupTask<OpenedBackup>();
  const { passwordDialog, requestPassword } = usePasswordPrompt();
  const backup = runner.result;
  useEffect(() => {
    if (backup === undefined) {
      return undefined;
    }
    return () => void closeBackup(services, backup);
  }, [services, backup]);

  function openSource(source: BackupSource): void {
    runner.startTask((task) =>
      openBackup(services, source, {
        ...task,
        requestPassword: (reason) => requestPassword(reason, task.signal),
      }),
    );
  }

  function chooseFile(): void {
    runAction(async () => {
      // Cloud drives report many different types for zip and XML files.
      const file = await services.documents.pickDocument(['*/*']);
      if (file !== null) {
        openSource({ type: 'document', uri: file.uri, sizeBytes: file.sizeBytes });
      }
    });
  }

  if (runner.progress !== null) {
    return (
      <>
        <ProgressView
          icon={RESTORE_ICONS[kind]}
          progress={runner.progress}
          onCancel={runner.cancelTask}
        />
        {passwordDialog}
      </>
    );
  }
  if (runner.failure !== null) {
    const retryAction = { label: t('common.retry'), onPress: runner.retryTask };
    return (
      <StatusView
        icon={errorIcon}
        tone="error"
        title={t('backup.restore.notOpened')}
        message={getFailureMessage(runner.failure)}
        action={{ label: t('backup.restore.chooseAnother'), onPress: runner.resetTask }}
        secondaryAction={isFileFailure(runner.failure) ? undefined : retryAction}
      >
        <StatusNote text={t('backup.restore.unchanged')} />
      </StatusView>
    );
  }
  if (backup !== undefined) {
    return <OpenedBackupView backup={backup} onChooseAnother={runner.resetTask} />;
  }
  return (
    <StatusView
      icon={RESTORE_ICONS[kind]}
      title={t(`backup.${kind}.heading`)}
      message={t(`backup.${kind}.intro`)}
      action={{ label: t('backup.restore.chooseFile'), onPress: chooseFile }}
    >
      {kind === 'restore' && <StoredBackupList onSelect={openSource} />}
    </StatusView>
  );
}
