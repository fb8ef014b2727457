import type { Services } from '../../services/services';
import { deleteAbandonedBackupFiles } from '../backup/working-files';
import { runAllSteps } from '../concurrency/run-all-steps';
import { flushOutbox } from '../sending/flush-outbox';
import { applyLanguage } from '../settings/apply-language';
import { runDueJobs } from '../timed-jobs/run-due-jobs';
import { processTelephonyEvents } from './process-telephony-events';

/**
 * Does all the work that is waiting. Native code starts it after queuing an event, whether or not the
 * app is open. Any number of runs may overlap, and each can be killed at any point.
 */
export function runBackgroundTask(services: Services): Promise<void> {
  return runAllSteps([
    () => applyLanguage(services),
    () => processTelephonyEvents(services),
    () => flushOutbox(services),
    () => deleteAbandonedBackupFiles(services),
    () => runDueJobs(services),
  ]);
}
