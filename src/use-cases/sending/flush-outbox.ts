import { listUnfinishedSends } from '../../database/sends';
import type { Services } from '../../services/services';
import { createProcessLock } from '../concurrency/create-process-lock';
import { runAllSteps } from '../concurrency/run-all-steps';
import { notifySendFailures } from '../notifications/notify-send-failures';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { dispatchMessage } from './dispatch-message';

const runExclusively = createProcessLock();

/** Sends the queued messages in order, reports failures, and sets the alarm for their timeout. */
export function flushOutbox(services: Services): Promise<void> {
  return runExclusively(services, async () => {
    const sends = await listUnfinishedSends(services.database, 'queued');
    await runAllSteps([
      ...sends.map((send) => () => dispatchMessage(services, send.messageId)),
      () => notifySendFailures(services),
      () => registerNextAlarm(services),
    ]);
  });
}
