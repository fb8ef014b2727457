import type { Services } from '../../services/services';
import { deleteUnusedFiles } from '../attachments/attachment-files';
import { runAllSteps } from '../concurrency/run-all-steps';
import { configureNotifier } from '../notifications/configure-notifier';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { reanalyzeMessages } from './reanalyze-messages';
import { syncContacts } from './sync-contacts';
import { syncMessages } from './sync-messages';
import { syncStatusAtom } from './sync-status';

/** Catches up with changes made outside the app. Reports a failure through `syncStatusAtom`. */
export async function syncWithPhone(services: Services): Promise<void> {
  try {
    await runAllSteps([
      () => configureNotifier(services),
      () => syncContacts(services),
      () => syncMessages(services),
      () => reanalyzeMessages(services),
      () => registerNextAlarm(services),
      () => deleteUnusedFiles(services),
    ]);
  } catch {
    services.store.set(syncStatusAtom, { state: 'failed' });
  }
}
