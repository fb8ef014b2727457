import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';

/**
 * Lists the successful download results that are still in the event queue. An interrupted run can
 * have written their MMS to the system store, from which catch-up imports it beside its placeholder.
 */
export async function listQueuedDownloadResults({
  eventQueue,
}: Pick<Services, 'eventQueue'>): Promise<TelephonyEventOf<'mmsDownloadResult'>[]> {
  return (await eventQueue.listEvents())
    .filter((event) => event.type === 'mmsDownloadResult')
    .filter(({ error }) => error === null);
}

export async function hasQueuedDownloadResult(
  services: Pick<Services, 'eventQueue'>,
  placeholderId: number,
): Promise<boolean> {
  const results = await listQueuedDownloadResults(services);
  return results.some(({ messageId }) => messageId === placeholderId);
}
