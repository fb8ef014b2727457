import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { runBackupOperation } from './backup-task';

/** Like `runBackupOperation`, and keeps `operation` running while the app is in the background. */
export function runInBackupWorker<Result>(
  services: Services,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runBackupOperation(services, async () => {
    await services.backupWorker.startWorker(i18n.t('backup.title'));
    return operation();
  });
}

/** The worker's task, which ends when the current operation has ended. */
export function waitForBackupOperation(services: Services): Promise<void> {
  return runBackupOperation(services, async () => undefined);
}
