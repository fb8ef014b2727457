import { listUnsentResponses, setResponseSent } from '../../database/mms/mms-notifications';
import type { MmsNotification } from '../../database/mms/mms-schema';
import { encodeAcknowledgement, encodeNotificationResponse } from '../../domain/mms/encode-pdu';
import { DELIVERY_STATUSES } from '../../domain/mms/pdu';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

/** Answers the carrier's notifications. A kill can repeat a response, which has no effect. */
export function sendQueuedResponses(services: Services): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    for (const notification of await listUnsentResponses(transactionServices.database)) {
      // After a failure the carrier repeats its notification, which queues the response again.
      await sendResponse(services, notification).catch(() => {});
      await setResponseSent(transactionServices.database, notification.downloadUrl, true);
    }
  });
}

async function sendResponse(
  { mmsTransport }: Services,
  notification: MmsNotification,
): Promise<void> {
  const { downloadUrl, subId } = notification;
  const { shouldAcknowledgeAtContentLocation } = await mmsTransport.getCarrierConfig(subId);
  const locationUrl = shouldAcknowledgeAtContentLocation ? downloadUrl : null;
  await mmsTransport.sendAcknowledgement(encodeResponse(notification), locationUrl, subId);
}

function encodeResponse({ response, transactionId }: MmsNotification): Uint8Array {
  if (response === 'acknowledged') {
    return encodeAcknowledgement(transactionId);
  }
  const status =
    response === 'retrieved' ? DELIVERY_STATUSES.retrieved : DELIVERY_STATUSES.deferred;
  return encodeNotificationResponse(transactionId, status);
}
