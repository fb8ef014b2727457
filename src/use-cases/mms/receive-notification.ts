import { findPlaceholderId, updateDownload } from '../../database/mms/downloads';
import {
  deleteMmsNotifications,
  findMmsNotification,
  saveMmsNotification,
  setResponseSent,
} from '../../database/mms/mms-notifications';
import { toPendingDownload } from '../../domain/mms/download-policy';
import { getMessageContent } from '../../domain/mms/message-content';
import type { Pdu } from '../../domain/mms/pdu';
import { fromPduAddress } from '../../domain/mms/pdu-address';
import { DAY_MS } from '../../domain/time/durations';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { ingestMessages } from '../ingest/ingest-messages';
import { recordMessageArrival } from '../receiving/receive-message';
import { syncContact } from '../sync/sync-contacts';
import { getDownloadUrl } from './get-download-url';
import { shouldDownloadAutomatically } from './should-download-automatically';
import { storeIncomingMms } from './store-incoming-mms';

/** Stores a placeholder. A queued download notifies with its result, and a deferred one at once. */
export async function receiveNotification(
  services: Services,
  notification: Pdu,
  { occurredAtMs, subId }: TelephonyEventOf<'mmsPushReceived'>,
): Promise<void> {
  const { database } = services;
  const pendingDownload = toPendingDownload(notification, occurredAtMs);
  const downloadUrl = await getDownloadUrl(services, pendingDownload, subId);
  await deleteMmsNotifications(database, occurredAtMs - DAY_MS);
  if ((await findMmsNotification(database, downloadUrl)) !== null) {
    // A carrier repeats a notification because it has not received the response.
    return setResponseSent(database, downloadUrl, false);
  }

  if ((await findPlaceholderId(database, pendingDownload)) === null) {
    const sender = notification.from && fromPduAddress(notification.from);
    const envelope = { sender, dateMs: occurredAtMs, subId, pendingDownload };
    const placeholder = await storeIncomingMms(services, envelope, getMessageContent(notification));
    if (sender !== null) {
      await syncContact(services, sender);
    }
    await ingestMessages(services, [placeholder]);
  }

  const messageId = await findPlaceholderId(database, pendingDownload);
  const isAutomatic =
    messageId !== null && (await shouldDownloadAutomatically(services, messageId));
  if (isAutomatic) {
    await updateDownload(database, messageId, { state: 'queued' });
  } else if (messageId !== null) {
    await recordMessageArrival(services, messageId);
  }
  const { transactionId, expiresAtMs } = pendingDownload;
  const response = isAutomatic ? null : 'deferred';
  await saveMmsNotification(database, { downloadUrl, transactionId, subId, expiresAtMs, response });
}
