import { listUnfinishedSends } from '../../database/sends';
import type { Services } from '../../services/services';
import { createProcessLock } from '../concurrency/create-process-lock';
import { runAllSteps } from '../concurrency/run-all-steps';
import { sendQueuedResponses } from '../mms/send-responses';
import { startQueuedDownloads } from '../mms/start-downloads';
import { deleteOrphanedPdus } from '../mms/undecodable-pdus';
import { notifySendFailures } from '../notifications/notify-send-failures';
import { syncStatusAtom } from '../sync/sync-status';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { dispatchMessage } from './dispatch-message';

const runExclusively = createProcessLock();

/** Starts the queued sends and downloads, reports failures, and sets the alarm for timeouts. */
export function flushOutbox(services: Services): Promise<void> {
  return runExclusively(services, async () => {
    const sends = await listUnfinishedSends(services.database, 'queued');
    await runAllSteps([
      ...sends.map((send) => () => dispatchMessage(services, send.messageId)),
      () => startQueuedDownloads(services),
      () => sendQueuedResponses(services),
      () => deleteOrphanedPdus(services),
      () => notifySendFailures(services),
      () => registerNextAlarm(services),
    ]);
  });
}

/** Reports a failure in the sync status instead of rejecting, so that no caller queues a message twice. */
export async function tryFlushOutbox(services: Services): Promise<void> {
  try {
    await flushOutbox(services);
  } catch {
    services.store.set(syncStatusAtom, { state: 'failed' });
  }
}
