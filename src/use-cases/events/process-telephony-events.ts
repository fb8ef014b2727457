import { recordProcessedEvent } from '../../database/processed-events';
import type { TelephonyEvent } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { createProcessLock } from '../concurrency/create-process-lock';
import { runAllSteps } from '../concurrency/run-all-steps';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { postPendingNotifications } from '../notifications/post-notifications';
import { handleEvent } from './handle-event';

const runExclusively = createProcessLock();

/** An event that fails stays in the queue for the next run, and does not delay the others. */
export function processTelephonyEvents(services: Services): Promise<void> {
  return runExclusively(services, async () => {
    const events = await services.eventQueue.listEvents();
    await runAllSteps(events.map((event) => () => processEvent(services, event)));
  });
}

async function processEvent(services: Services, event: TelephonyEvent): Promise<void> {
  await runInTransaction(services, async (transactionServices) => {
    if (await recordProcessedEvent(transactionServices.database, event.eventId)) {
      await handleEvent(transactionServices, event);
    }
  });
  await postPendingNotifications(services);
  await services.eventQueue.acknowledgeEvent(event.eventId);
}
